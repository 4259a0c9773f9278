import type { Case } from '@voter/contract';
import { addMilliseconds, CLAIM_TIMEOUT_MS } from '@voter/rules';
import type { Refusal } from '../../infra/refusal';
import type { RequestChange } from '../requests/change-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { getNextStatus, type StoredRequest } from '../requests/stored-request';
import { actOnCase } from './act-on-case';
import type { StaffCall } from './staff-call';

/** Claiming a case that one already holds renews the claim. */
export function claimCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
): Promise<Case | Refusal> {
  return actOnCase(collaborators, call, { requestId, action: 'claim' }, ({ request }) =>
    decideClaim(request, call),
  );
}

export function decideClaim(request: StoredRequest, { actor, now }: StaffCall): RequestChange {
  const status = getNextStatus(request, 'claim');
  const expiresAt = addMilliseconds(now, CLAIM_TIMEOUT_MS).toISOString();
  return {
    updates: { status, claim: { staffId: actor.staffId, expiresAt } },
    auditAction: 'case_claimed',
    notice: status === request.status ? undefined : 'in_review',
    keepsVersion: true,
  };
}
