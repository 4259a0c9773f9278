import { isRefusal } from '../refusal';
import type { Database } from './database';

class RollbackSignal extends Error {
  constructor(readonly result: unknown) {
    super('The transaction returned a refusal');
  }
}

/** Runs `work` in one transaction, which rolls back if `work` throws or returns a refusal. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const result = await work(transaction);
      if (isRefusal(result)) throw new RollbackSignal(result);
      return result;
    });
  } catch (error) {
    // The signal carries the value that `work` returned.
    if (error instanceof RollbackSignal) return error.result as Result;
    throw error;
  }
}
