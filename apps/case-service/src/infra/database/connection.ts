import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';

/**
 * Connection lost, deadlock, out of resources, shutdown or timeout, a standby, an idle transaction,
 * and a prepared statement whose columns a migration has changed.
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25006|25P03|0A000)/;

/** Bounds each connection's memory when a statement's text varies, as with an `in` list. */
const MAX_PREPARED_STATEMENTS = 500;

const statementNames = new Map<string, string>();

/** The database could not serve the call, and a retry may succeed. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    // When both IPv4 and IPv6 fail, Node gives an AggregateError with an empty message.
    const reason = (cause instanceof Error && cause.message) || 'no server answers';
    super(`The database is unavailable: ${reason}`, { cause });
  }
}

/** Gives Kysely a connection that prepares its statements and identifies outages. */
export async function acquireConnection(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let outage: DatabaseUnavailableError | undefined;

  async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    // A rollback would wait behind a statement that timed out. Discarding the connection does it.
    if (outage) throw outage;
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      if (!isTransientError(error)) throw error;
      outage = new DatabaseUnavailableError(error);
      throw outage;
    }
  }

  return {
    // Kysely's other overload takes a cursor, which it uses only when the dialect is given one.
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(outage),
  };
}

/** pg parses and plans a named statement once for each connection. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function isTransientError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
  // pg throws a TypeError for a bad argument. Its other errors come from the socket.
  return !(error instanceof TypeError);
}
