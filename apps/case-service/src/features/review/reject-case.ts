import type { BodyOf, Case } from '@voter/contract';
import type { Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { actOnCase } from './act-on-case';
import { decideRejection } from './decisions';
import type { StaffCall } from './staff-call';

/** To revoke is to reject a request that was already accepted. */
export function rejectCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  action: 'reject' | 'revoke',
  { version, ...rejection }: BodyOf<'POST /review/requests/:id/reject'>,
): Promise<Case | Refusal> {
  return actOnCase(collaborators, call, { requestId, action, version }, (context) =>
    decideRejection(context, action, rejection),
  );
}
