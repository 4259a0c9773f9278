import { addMilliseconds, DAY_MS, HOUR_MS } from '@voter/rules';
import type { Database } from '../database/database';
import { runTransaction } from '../database/transaction';
import type { Sweep } from '../jobs/job';
import { isRefusal, type Refusal } from '../refusal';
import {
  deleteIdempotencyKeys,
  findWriteResult,
  insertIdempotencyKey,
  saveWriteResult,
} from './idempotency-store';

const KEY_LIFETIME_MS = 30 * DAY_MS;

/**
 * Runs `write` in one transaction with its idempotency key. A repeat skips `write` and gives the
 * first result, which is stored unsealed: return an id or null, and read the response afterwards.
 * A refusal rolls back and records nothing.
 */
export function writeOnce<Result extends string | null | Refusal>(
  database: Database,
  idempotencyKey: Buffer | null,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    if (!idempotencyKey) return write(transaction);
    if (!(await insertIdempotencyKey(transaction, idempotencyKey))) {
      // A key belongs to one route, so the stored value came from this same `write`.
      return (await findWriteResult(transaction, idempotencyKey)) as Result;
    }

    const result = await write(transaction);
    if (result !== null && !isRefusal(result)) {
      await saveWriteResult(transaction, idempotencyKey, result);
    }
    return result;
  });
}

export const idempotencyKeyExpiry: Sweep<{ database: Database }> = {
  name: 'expire-idempotency-keys',
  intervalMs: HOUR_MS,
  run: ({ database }) =>
    deleteIdempotencyKeys(database, addMilliseconds(new Date(), -KEY_LIFETIME_MS)),
};
