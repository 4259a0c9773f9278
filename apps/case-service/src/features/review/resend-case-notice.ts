import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import { resendNotice } from '../notices/resend-notice';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { readCase } from './read-case';
import type { StaffCall } from './staff-call';

export async function resendCaseNotice(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { noticeId }: BodyOf<'POST /review/requests/:id/resend'>,
): Promise<Case | Refusal> {
  const refusal = await resendNotice(collaborators, call, requestId, noticeId);
  return refusal ?? readCase(collaborators, call, requestId);
}
