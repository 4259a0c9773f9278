import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import { actOnCase } from './act-on-case';
import { decideRejection } from './decisions';
import type { ReviewCollaborators, StaffCall } from './staff-call';

/** To revoke is to reject a request that was already accepted. */
export function rejectCase(
  collaborators: ReviewCollaborators,
  call: StaffCall,
  requestId: string,
  action: 'reject' | 'revoke',
  { version, ...rejection }: BodyOf<'POST /review/requests/:id/reject'>,
): Promise<Case | Refusal> {
  return actOnCase(collaborators, call, { requestId, action, version }, (context) =>
    decideRejection(context, action, rejection),
  );
}
