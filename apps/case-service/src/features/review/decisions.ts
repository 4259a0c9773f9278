import type { AuditAction } from '@voter/contract';
import { canRejectFor, tidyNote, type Action, type ReasonCode } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { ChangeContext, RequestChange } from '../requests/change-request';
import {
  getNextStatus,
  type StoredObservation,
  type StoredRequest,
} from '../requests/stored-request';

const rejectionAuditActions = {
  reject: 'case_rejected',
  revoke: 'case_revoked',
  expire: 'case_expired',
} as const satisfies Partial<Record<Action, AuditAction>>;

export function resolveAnswered(observations: StoredObservation[]): StoredObservation[] {
  return observations.map((observation) =>
    observation.state === 'answered' ? { ...observation, state: 'resolved' } : observation,
  );
}

/** What every acceptance and rejection changes. */
export function closeCase(request: StoredRequest, action: Action): Partial<StoredRequest> {
  return {
    status: getNextStatus(request, action),
    observations: resolveAnswered(request.observations),
    editableFields: [],
    awaitedUntil: null,
    claim: null,
  };
}

/** Every rejection goes through here, so none can skip the applicant's chance to fix. */
export function decideRejection(
  { request, now }: ChangeContext,
  action: keyof typeof rejectionAuditActions,
  { reasonCode, note: typedNote }: { reasonCode: ReasonCode; note?: string | null },
): RequestChange | Refusal {
  if (!canRejectFor(reasonCode, request.observations, now)) return refuse('must_observe_first');
  const note = tidyNote(typedNote);
  return {
    updates: { ...closeCase(request, action), rejection: { reasonCode, note } },
    statusNote: note,
    auditAction: rejectionAuditActions[action],
    notice: 'rejected',
  };
}
