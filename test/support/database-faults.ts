import { expect } from 'vitest';
import { getDatabaseName, queryServer } from '../../dev/database';

interface DatabaseOwner {
  databaseUrl: string;
}

/** Resolves once a statement in the service's database is waiting for a lock. */
export async function waitForBlockedStatement({ databaseUrl }: DatabaseOwner) {
  const listBlockedStatements = () =>
    queryServer(
      databaseUrl,
      "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
      [getDatabaseName(databaseUrl)],
    );
  await expect.poll(listBlockedStatements, { timeout: 60_000 }).not.toHaveLength(0);
}

/** Ends every connection to the service's own database. */
async function cutConnections({ databaseUrl }: DatabaseOwner) {
  await queryServer(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [getDatabaseName(databaseUrl)],
  );
}

/** Runs `work` while the service's database refuses connections. */
export async function runDuringDatabaseOutage(
  service: DatabaseOwner,
  work: () => Promise<unknown>,
) {
  const { databaseUrl } = service;
  const allowConnections = (isAllowed: boolean) =>
    queryServer(
      databaseUrl,
      `alter database ${getDatabaseName(databaseUrl)} allow_connections ${isAllowed}`,
    );

  await allowConnections(false);
  await cutConnections(service);
  return work().finally(() => allowConnections(true));
}
