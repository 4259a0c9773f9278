import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { acquireConnection } from './connection';
import type { Tables } from './tables';

/** The pool or a transaction: store functions accept either. */
export type Database = Kysely<Tables>;

/** Covers both connecting and waiting for a free connection, within a client's 15 s timeout. */
const CONNECTION_TIMEOUT_MS = 12_000;

export function createPool(
  { databaseUrl, databaseTimeoutMs }: { databaseUrl: string; databaseTimeoutMs?: number },
  poolSize: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // On a link that silently drops packets, the first frees this end and the others the server's.
    query_timeout: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
    idle_in_transaction_session_timeout: databaseTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'case-service',
    // On a table that outgrew its statistics, JIT compilation costs far more than the query.
    options: '-c jit=off',
  });
  // Without these listeners, a cut connection is an unhandled event that ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: { connect: () => acquireConnection(pool), end: () => pool.end() },
  });
  return new Kysely<Tables>({ dialect });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

export function isConstraintViolation(error: unknown, constraintNames: string[]): boolean {
  return error instanceof pg.DatabaseError && constraintNames.includes(error.constraint ?? '');
}
