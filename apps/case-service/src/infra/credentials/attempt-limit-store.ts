import { addMilliseconds } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { deleteExpiredRows } from '../database/expiry-store';

/** A token bucket, stored as the time at which it is full again. */
export interface Bucket {
  keyHash: Buffer;
  capacity: number;
  /** The time in which one token is refilled. */
  refillMs: number;
}

/** Gives false, and changes nothing, if the bucket is empty. */
export async function takeToken(database: Database, bucket: Bucket, now: Date): Promise<boolean> {
  const { keyHash, capacity, refillMs } = bucket;
  const refilledAt = sql`greatest(bucket.refilled_at, ${now}) + ${refillMs} * interval '1 ms'`;
  const { rows } = await sql`
    insert into attempt_limits as bucket values (${keyHash}, ${addMilliseconds(now, refillMs)})
    on conflict (key_hash) do update set refilled_at = ${refilledAt}
    where ${refilledAt} <= ${addMilliseconds(now, capacity * refillMs)}
    returning 1
  `.execute(database);
  return rows.length === 1;
}

export async function returnToken(
  database: Database,
  { keyHash, refillMs }: Bucket,
): Promise<void> {
  await database
    .updateTable('attempt_limits')
    .set({ refilled_at: sql`refilled_at - ${refillMs} * interval '1 ms'` })
    .where('key_hash', '=', keyHash)
    .execute();
}

export async function deleteFullBuckets(database: Database, now: Date): Promise<void> {
  await deleteExpiredRows(database, 'attempt_limits', 'refilled_at', now);
}
