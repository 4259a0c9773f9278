import type { Election, ManagedElection } from '@voter/contract';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

/** Newest first. */
export async function listElections(database: Database): Promise<ManagedElection[]> {
  const rows = await database
    .selectFrom('elections')
    .select(['id', 'definition', 'is_current'])
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({ id: row.id, ...row.definition, isCurrent: row.is_current }));
}

export async function upsertElection(
  database: Database,
  { id, ...fields }: Election,
): Promise<void> {
  const definition = JSON.stringify(fields);
  await database
    .insertInto('elections')
    .values({ id, definition })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ definition }))
    .execute();
}

/** Gives false if there is no such election, in which case `transaction` must roll back. */
export async function setCurrentElection(transaction: Database, id: string): Promise<boolean> {
  await sql`lock table elections in exclusive mode`.execute(transaction);
  await transaction.updateTable('elections').set({ is_current: false }).execute();
  const { numUpdatedRows } = await transaction
    .updateTable('elections')
    .set({ is_current: true })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
