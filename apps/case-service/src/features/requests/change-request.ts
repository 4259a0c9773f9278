import { randomUUID } from 'node:crypto';
import type { AuditAction, Election } from '@voter/contract';
import type { NoticeKind } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import type { Actor, Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import type { Sealer } from '../../infra/sealing/sealer';
import { recordAudit } from '../audit/audit-store';
import { hasListRowChanged } from '../lists/list-row';
import { markListEntry } from '../lists/list-store';
import { insertNotice } from '../notices/notice-store';
import { findRequest, lockRequest, updateRequest } from './request-store';
import type { StoredRequest } from './stored-request';

export interface RequestChange {
  /** `changeRequest` adds the version, the time and the status event. */
  updates: Partial<StoredRequest>;
  auditAction: AuditAction;
  notice?: NoticeKind;
  /** Shown in the timeline, if `updates` changes the status. */
  statusNote?: string | null;
  /** True for claiming and releasing, which are separate from the version. */
  keepsVersion?: boolean;
}

export interface ChangeContext {
  request: StoredRequest;
  election: Election;
  now: Date;
  /** For other writes that must commit with the change. */
  transaction: Database;
}

/** Null means that there is nothing to change. */
export type Decision = RequestChange | Refusal | null;

/**
 * The one way to change a submitted request. In one transaction it locks the request, asks
 * `decide`, and saves the change with its status event, audit entry, notice and idempotency key.
 * A repeat skips `decide` and gives the request as it is now.
 */
export async function changeRequest(
  { database, elections, sealer }: Pick<Collaborators, 'database' | 'elections' | 'sealer'>,
  call: Call,
  requestId: string,
  decide: (context: ChangeContext) => Decision | Promise<Decision>,
): Promise<StoredRequest | Refusal> {
  const { actor, now, idempotencyKey } = call;
  let changed: StoredRequest | undefined;

  const refusal = await writeOnce(database, idempotencyKey, async (transaction) => {
    const request = await lockRequest(transaction, sealer, requestId);
    if (!request || !isVisibleTo(request, actor)) return refuse('not_found');

    const election = await elections.getElection(request.electionId);
    const change = await decide({ request, election, now, transaction });
    if (change === null || isRefusal(change)) return change;

    const saved = await saveChange(transaction, sealer, call, request, change);
    if (isRefusal(saved)) return saved;
    changed = saved;
    return null;
  });

  if (refusal) return refusal;
  if (changed) return changed;
  // Staff get the case even when nothing was written, and every read of theirs is audited.
  if (actor.kind === 'staff') await recordAudit(database, call, { action: 'case_read', requestId });
  return (await findRequest(database, sealer, requestId)) ?? refuse('not_found');
}

/** For a use case that locks `request` itself. After a refusal, `transaction` must roll back. */
export async function saveChange(
  transaction: Database,
  sealer: Sealer,
  call: Call,
  request: StoredRequest,
  change: RequestChange,
): Promise<StoredRequest | Refusal> {
  const { id: requestId } = request;
  const changed = applyChange(request, change, call.now);
  const conflict = await updateRequest(transaction, sealer, changed);
  if (conflict) return conflict;
  await recordAudit(transaction, call, { action: change.auditAction, requestId });
  if (change.notice) {
    await insertNotice(transaction, { requestId, kind: change.notice, createdAt: call.now });
  }
  if (hasListRowChanged(request, changed)) await markListEntry(transaction, changed);
  return changed;
}

function isVisibleTo(request: StoredRequest, actor: Actor): boolean {
  return actor.kind !== 'applicant' || actor.accountId === request.accountId;
}

export function applyChange(
  request: StoredRequest,
  change: RequestChange,
  now: Date,
): StoredRequest {
  const { updates, statusNote: note = null, keepsVersion } = change;
  // A call can arrive first and get the lock second. The timeline must still run forwards.
  const at = new Date(Math.max(now.getTime(), Date.parse(request.updatedAt))).toISOString();
  const { status: from } = request;
  const { status: to = from } = updates;
  const newEvents = to === from ? [] : [{ id: randomUUID(), from, to, at, note }];
  return {
    ...request,
    ...updates,
    version: keepsVersion ? request.version : request.version + 1,
    updatedAt: keepsVersion && to === from ? request.updatedAt : at,
    statusEvents: [...request.statusEvents, ...newEvents],
  };
}
