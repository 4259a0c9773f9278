import { sql } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

const BATCH_SIZE = 10_000;

/**
 * Deletes the rows whose `column` is at or before `cutoff`. One statement for a large backlog would
 * time out on every pass, and two processes running it at once could deadlock.
 */
export async function deleteExpiredRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  column: keyof Tables[Table] & string,
  cutoff: Date,
): Promise<void> {
  const deleteBatch = sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${sql.ref(column)} <= ${cutoff}
      limit ${sql.lit(BATCH_SIZE)} for update skip locked
    ))
  `;
  let deletedCount: number;
  do {
    deletedCount = Number((await deleteBatch.execute(database)).numAffectedRows);
  } while (deletedCount === BATCH_SIZE);
}
