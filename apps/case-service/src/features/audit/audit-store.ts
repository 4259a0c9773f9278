import type { AuditAction } from '@voter/contract';
import type { Insertable } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Tables } from '../../infra/database/tables';
import { getPrincipalId, type Call } from '../../infra/http/principal';

/** Holds ids and codes, never personal data. */
export interface AuditEvent {
  action: AuditAction;
  requestId?: string;
  /** The id of anything else acted on, such as an election or a member of staff. */
  subjectId?: string;
}

export type NewAuditRow = Insertable<Tables['audit_entries']>;

type AuditedCall = Pick<Call, 'actor' | 'now'>;

/** For a write, pass its transaction, so that the change and its entry commit together. */
export async function recordAudit(
  database: Database,
  call: AuditedCall,
  event: AuditEvent,
): Promise<void> {
  await database.insertInto('audit_entries').values(toAuditRow(call, event)).execute();
}

export function toAuditRow(
  { actor, now }: AuditedCall,
  { action, requestId, subjectId }: AuditEvent,
): NewAuditRow {
  return {
    at: now,
    action,
    actor_type: actor.kind,
    actor_id: actor.kind === 'system' ? null : getPrincipalId(actor),
    request_id: requestId ?? null,
    subject_id: subjectId ?? null,
  };
}
