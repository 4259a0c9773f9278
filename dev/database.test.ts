import { userInfo } from 'node:os';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  checkDatabaseServer,
  createDatabaseIfMissing,
  createThrowawayDatabase,
  getDatabaseUrl,
} from './database';
import { reservePort } from './ports';

const databaseUrl = getDatabaseUrl();

afterEach(() => vi.unstubAllEnvs());

async function runQuery(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

test("a URL without a user gets the operating system's user", () => {
  vi.stubEnv('DATABASE_URL', 'postgres://localhost/example');
  vi.stubEnv('PGUSER', undefined);

  expect(new URL(getDatabaseUrl()).username).toBe(userInfo().username);
});

test.each(['localhost:5432/example', 'postgres://localhost:5432', 'postgres://a:b:c/example'])(
  'the malformed setting %s is refused by name',
  (setting) => {
    vi.stubEnv('DATABASE_URL', setting);

    expect(getDatabaseUrl).toThrow('DATABASE_URL is not a postgres:// URL');
  },
);

test('a server that is down is reported with its address and the setting', async () => {
  const { port, release } = await reservePort();
  await release();

  await expect(checkDatabaseServer(`postgres://voter@127.0.0.1:${port}/example`)).rejects.toThrow(
    new RegExp(`No PostgreSQL server answers at 127.0.0.1:${port}.*Set DATABASE_URL`, 's'),
  );
});

test('a refused login is reported with its role and the setting', async () => {
  const url = Object.assign(new URL(databaseUrl), { username: 'missing_role' });

  await expect(checkDatabaseServer(url.href)).rejects.toThrow(
    /Cannot log in .* as "missing_role".*Set DATABASE_URL/s,
  );
});

test('a throwaway database is gone after drop', async () => {
  const database = await createThrowawayDatabase();

  await database.drop();

  await expect(runQuery(database.url, 'SELECT 1')).rejects.toMatchObject({ code: '3D000' });
});

test('a missing database is created once and then left as it is', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  await database.drop();

  await createDatabaseIfMissing(database.url);
  await runQuery(database.url, 'CREATE TABLE kept AS SELECT 1 AS id');
  await createDatabaseIfMissing(database.url);

  expect((await runQuery(database.url, 'TABLE kept')).rows).toEqual([{ id: 1 }]);
});
