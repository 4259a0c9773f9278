import type { BodyOf, VoterRequest } from '@voter/contract';
import { findTransition } from '@voter/rules';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest } from './change-request';
import { readRequest } from './read-requests';
import type { RequestCollaborators } from './request-collaborators';
import { reviseContent } from './revise-content';

/** Every revision is kept in the request, so their number bounds its size. */
export const MAX_REVISIONS = 100;

export async function editRequest(
  collaborators: RequestCollaborators,
  call: Call<ApplicantPrincipal>,
  requestId: string,
  { version, changes }: BodyOf<'PATCH /requests/:id'>,
): Promise<VoterRequest | Refusal> {
  const result = await changeRequest(collaborators, call, requestId, async (context) => {
    const { request } = context;
    if (!findTransition(request.status, 'edit')) return refuse('wrong_status');
    if (version !== request.version) return refuse('version_conflict');
    if (request.revisions.length >= MAX_REVISIONS) {
      const errors = [{ path: 'changes', code: 'too_many_edits', count: MAX_REVISIONS }];
      return refuse('field_locked', { errors });
    }

    const revised = await reviseContent(context, changes);
    if (isRefusal(revised)) return revised;
    if (revised.changedTargets.length === 0) return null;
    return { updates: { ...revised.updates, awaitedUntil: null }, auditAction: 'request_edited' };
  });
  return isRefusal(result) ? result : readRequest(collaborators, call.actor.accountId, requestId);
}
