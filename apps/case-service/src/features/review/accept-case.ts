import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { actOnCase } from './act-on-case';
import { closeCase } from './decisions';
import type { StaffCall } from './staff-call';

export function acceptCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { version }: BodyOf<'POST /review/requests/:id/accept'>,
): Promise<Case | Refusal> {
  return actOnCase(
    collaborators,
    call,
    { requestId, action: 'accept', version },
    ({ request }) => ({
      updates: closeCase(request, 'accept'),
      auditAction: 'case_accepted',
      notice: 'accepted',
    }),
  );
}
