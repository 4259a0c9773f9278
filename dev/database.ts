import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/voter_registration';
const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const SETTING_HINT = `Set DATABASE_URL in the environment or in a .env file, for example:
  DATABASE_URL=postgres://voter:voter@localhost:5432/voter_registration
The README shows how to create that role.`;

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Returns `DATABASE_URL` from the environment, else from `.env`, else the development default. */
export function getDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const setting = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(setting) || !URL.canParse(setting) || !getDatabaseName(setting)) {
    throw new SetupError(
      `DATABASE_URL is not a postgres:// URL with a database name.\n${SETTING_HINT}`,
    );
  }

  const url = new URL(setting);
  // pg defaults to $USER, which may be unset. psql asks the operating system, as here.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Throws a `SetupError` unless the server accepts the login and the role may create databases. */
export async function checkDatabaseServer(databaseUrl = getDatabaseUrl()): Promise<void> {
  const [role] = await queryServer<{ name: string; canCreate: boolean }>(
    databaseUrl,
    `SELECT quote_ident(rolname) AS name, rolcreatedb OR rolsuper AS "canCreate"
     FROM pg_roles WHERE rolname = current_user`,
  );
  if (role && !role.canCreate) {
    throw new SetupError(
      `The PostgreSQL role in DATABASE_URL may not create databases. As a superuser, run:
  ALTER ROLE ${role.name} CREATEDB;`,
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const matches = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (matches.length > 0) return;
  await checkDatabaseServer(databaseUrl);
  await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database with a random name on the server that `DATABASE_URL` names. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `voter_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await queryServer(url, `CREATE DATABASE ${name}`);
  return {
    url,
    async drop() {
      // Not DROP … WITH (FORCE): it fails on an autovacuum worker, which this role may not signal.
      await queryServer(
        url,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user`,
        [name],
      );
      await queryServer(url, `DROP DATABASE IF EXISTS ${name}`);
    },
  };
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the maintenance database of the server that `databaseUrl` names. */
export async function queryServer<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(`${describeConnectionFailure(client, error)}\n${SETTING_HINT}`);
    });
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function describeConnectionFailure({ host, port, user = '' }: pg.Client, error: unknown): string {
  // Node reports an AggregateError when it tried both an IPv4 and an IPv6 address.
  if (!(error instanceof Error) || error instanceof AggregateError || 'syscall' in error) {
    return `No PostgreSQL server answers at ${host}:${port}. Start it, or name another.`;
  }
  return `Cannot log in to PostgreSQL at ${host}:${port} as "${user}" (${error.message}).`;
}
