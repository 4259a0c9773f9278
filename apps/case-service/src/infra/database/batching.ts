import DataLoader from 'dataloader';
import { sql, type Expression, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

const MAX_BATCH_SIZE = 32;

/** Gives one output for each input, in the same order. */
type BatchQuery<Input, Output> = (
  database: Database,
  inputs: readonly Input[],
) => Promise<Output[]>;

/**
 * Merges the calls that arrive in one turn of the event loop into one `runBatch`. A lone call is not
 * delayed. After a batch of several, the next one collects for `collectionMs`. Nothing is cached.
 */
export function createBatchedQuery<Input extends object, Output>(
  runBatch: BatchQuery<Input, Output>,
  { collectionMs }: { collectionMs: number },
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
        batchScheduleFn: (dispatch) =>
          lastBatchSize > 1 ? setTimeout(dispatch, collectionMs) : setImmediate(dispatch),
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

/**
 * Passes `rows` as one JSON parameter, so that one prepared statement serves any number of them.
 * An expression in `overrides` replaces its column, and may refer to the row's columns.
 */
export function buildBatchInsert<Table extends keyof Tables>(
  table: Table,
  rows: Insertable<Tables[Table]>[],
  overrides: Record<string, Expression<unknown>> = {},
): RawBuilder<unknown> {
  const copiedColumns = Object.keys(rows[0] ?? {}).filter((column) => !(column in overrides));
  const columns = [...copiedColumns, ...Object.keys(overrides)];
  const values = [sql.raw(copiedColumns.join(', ')), ...Object.values(overrides)];
  return sql`
    insert into ${sql.table(table)} (${sql.raw(columns.join(', '))})
    select ${sql.join(values)}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows.map(encodeBuffers))})
  `;
}

function encodeBuffers(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]: [string, unknown]) => [
      column,
      Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value,
    ]),
  );
}
