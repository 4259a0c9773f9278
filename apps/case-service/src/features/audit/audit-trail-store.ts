import type { AuditEntry, OutputOf } from '@voter/contract';
import type { Database } from '../../infra/database/database';

export type AuditFilter = OutputOf<'GET /review/audit', 'query'>;

/** Newest first. `cursor` is the id of the last entry already seen. */
export async function listAuditEntries(
  database: Database,
  { requestId, actorId, cursor }: AuditFilter,
  limit: number,
): Promise<Omit<AuditEntry, 'actorName'>[]> {
  let query = database
    .selectFrom('audit_entries')
    .leftJoin('requests', 'requests.id', 'request_id')
    .select([
      'audit_entries.id',
      'at',
      'action',
      'actor_type as actorType',
      'actor_id as actorId',
      'request_id as requestId',
      'folio',
    ])
    .orderBy('audit_entries.id', 'desc')
    .limit(limit);
  if (requestId) query = query.where('request_id', '=', requestId);
  if (actorId) query = query.where('actor_id', '=', actorId);
  if (cursor) query = query.where('audit_entries.id', '<', cursor);

  const rows = await query.execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
