import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import { resendNotice } from '../notices/resend-notice';
import { readCase } from './read-case';
import type { ReviewCollaborators, StaffCall } from './staff-call';

export async function resendCaseNotice(
  collaborators: ReviewCollaborators,
  call: StaffCall,
  requestId: string,
  { noticeId }: BodyOf<'POST /review/requests/:id/resend'>,
): Promise<Case | Refusal> {
  const refusal = await resendNotice(collaborators, call, requestId, noticeId);
  return refusal ?? readCase(collaborators, call, requestId);
}
