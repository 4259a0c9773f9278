import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database/database';

export type ReservationFilter = 'own' | 'unreserved' | 'any';

/** Replaces the reviewer's earlier reservation. */
export async function saveReservation(
  database: Database,
  { staffId, requestId, expiresAt }: { staffId: string; requestId: string; expiresAt: Date },
): Promise<void> {
  const columns = { request_id: requestId, expires_at: expiresAt };
  await database
    .insertInto('case_reservations')
    .values({ staff_id: staffId, ...columns })
    .onConflict((conflict) => conflict.column('staff_id').doUpdateSet(columns))
    .execute();
}

/** Builds a condition on the rows of `requests`. */
export function buildReservationCondition(
  filter: ReservationFilter,
  { staffId, now }: { staffId: string; now: Date },
): RawBuilder<boolean> {
  switch (filter) {
    case 'own':
      return sql`id = (
        select request_id from case_reservations where staff_id = ${staffId} and expires_at > ${now}
      )`;
    case 'unreserved':
      return sql`not exists (
        select from case_reservations where request_id = requests.id and expires_at > ${now}
      )`;
    case 'any':
      return sql`true`;
  }
}
