import type { Database } from '../database/database';
import { deleteExpiredRows } from '../database/expiry-store';

/** Gives false if `hash` is recorded, after waiting for any transaction that is recording it. */
export async function insertIdempotencyKey(transaction: Database, hash: Buffer): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('idempotency_keys')
    .values({ hash })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function saveWriteResult(
  transaction: Database,
  hash: Buffer,
  result: unknown,
): Promise<void> {
  await transaction
    .updateTable('idempotency_keys')
    .set({ result: JSON.stringify(result) })
    .where('hash', '=', hash)
    .execute();
}

export async function findWriteResult(database: Database, hash: Buffer): Promise<unknown> {
  const row = await database
    .selectFrom('idempotency_keys')
    .select('result')
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return row.result;
}

export async function deleteIdempotencyKeys(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await deleteExpiredRows(database, 'idempotency_keys', 'created_at', createdBefore);
}
