import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type WorkingKeyRow = Tables['working_keys'];

export function listKeyRows(database: Database): Promise<WorkingKeyRow[]> {
  return database.selectFrom('working_keys').selectAll().orderBy('generation').execute();
}

/** Blocks other writers, and no reader, until `transaction` ends. */
export async function lockKeyRows(transaction: Database): Promise<void> {
  await sql`lock table working_keys in exclusive mode`.execute(transaction);
}

export async function saveKeyRows(database: Database, rows: WorkingKeyRow[]): Promise<void> {
  await database
    .insertInto('working_keys')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['purpose', 'generation']).doUpdateSet((update) => ({
        secret_key_id: update.ref('excluded.secret_key_id'),
        wrapped_key: update.ref('excluded.wrapped_key'),
      })),
    )
    .execute();
}
