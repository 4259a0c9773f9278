import type { AuditAction } from '@voter/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database/database';
import { getPrincipalId, type Call } from '../../infra/http/principal';

/** Holds ids and codes, never personal data. */
export interface AuditEvent {
  action: AuditAction;
  requestId?: string;
  /** The id of anything else acted on, such as an election or a member of staff. */
  subjectId?: string;
}

type AuditedCall = Pick<Call, 'actor' | 'now'>;

/** For a write, pass its transaction, so that the change and its entry commit together. */
export async function recordAudit(
  database: Database,
  call: AuditedCall,
  event: AuditEvent,
): Promise<void> {
  await buildAuditInsert(call, event).execute(database);
}

export function buildAuditInsert(
  { actor, now }: AuditedCall,
  { action, requestId, subjectId }: AuditEvent,
): RawBuilder<unknown> {
  const actorId = actor.kind === 'system' ? null : getPrincipalId(actor);
  return sql`
    insert into audit_entries (at, action, actor_type, actor_id, request_id, subject_id)
    values (${now}, ${action}, ${actor.kind}, ${actorId}, ${requestId ?? null}, ${subjectId ?? null})
  `;
}
