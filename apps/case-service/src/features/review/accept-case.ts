import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import { actOnCase } from './act-on-case';
import { closeCase } from './decisions';
import type { ReviewCollaborators, StaffCall } from './staff-call';

export function acceptCase(
  collaborators: ReviewCollaborators,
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
