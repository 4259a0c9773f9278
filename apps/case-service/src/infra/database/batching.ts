import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';

const MAX_BATCH_SIZE = 32;
const DISPATCH_DELAY_MS = 1;

/** Gives one output for each input, in the same order. */
type BatchQuery<Input, Output> = (
  database: Database,
  inputs: readonly Input[],
) => Promise<Output[]>;

interface BatchOptions {
  /** For a costly statement: after a batch of several calls, the next waits for more calls. */
  delaysUnderLoad?: boolean;
}

/**
 * Merges the calls of one tick into one `runBatch`. The router's barrier puts simultaneous HTTP calls
 * in one tick. A lone call is not delayed, and nothing is cached.
 */
export function createBatchedQuery<Input extends object, Output>(
  runBatch: BatchQuery<Input, Output>,
  { delaysUnderLoad = false }: BatchOptions = {},
): (database: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();

  function createLoader(database: Database): DataLoader<Input, Output> {
    let lastBatchSize = 0;
    const loader = new DataLoader<Input, Output>(
      (inputs) => {
        lastBatchSize = inputs.length;
        return runBatch(database, inputs);
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => {
          if (delaysUnderLoad && lastBatchSize > 1) setTimeout(dispatch, DISPATCH_DELAY_MS);
          else process.nextTick(dispatch);
        },
      },
    );
    loaders.set(database, loader);
    return loader;
  }

  return (database, input) => (loaders.get(database) ?? createLoader(database)).load(input);
}

/** The subquery hides the array's length, for which PostgreSQL would plan each execution anew. */
export function buildIdArray(ids: string[]): RawBuilder<string[]> {
  return sql`array(select unnest(${ids}::uuid[]))`;
}
