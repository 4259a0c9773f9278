import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../../../dev/database';
import { runAdminCommand } from '../../../../test/support/admin-command';
import { useTestService } from '../../../../test/support/service';
import { migrateStorage, openStorage } from '../infra/storage';

const service = useTestService();
let emptyDatabase;

beforeAll(async () => {
  emptyDatabase = await createThrowawayDatabase();
});
afterAll(() => emptyDatabase.drop());

test('a database opens only after migrate', async () => {
  const { settings, logger } = service.collaborators;
  const openAndClose = async () =>
    (await openStorage({ ...settings, databaseUrl: emptyDatabase.url }, logger)).close();

  await expect(openAndClose()).rejects.toThrow('npm run admin -- migrate');
  await runAdminCommand(service, ['migrate'], { DATABASE_URL: emptyDatabase.url });
  await expect(openAndClose()).resolves.toBeUndefined();
});

test('a migration that another transaction blocks gives up and says so', async () => {
  const { settings, logger } = service.collaborators;
  const { url: databaseUrl, drop } = await createThrowawayDatabase();
  const blockingClient = new pg.Client(databaseUrl);
  onTestFinished(() => blockingClient.end().then(drop));
  await blockingClient.connect();
  await blockingClient.query('begin; create table requests ()');

  await expect(migrateStorage({ ...settings, databaseUrl }, logger)).rejects.toThrow(
    'Run the command again later',
  );
});

test('migrating again keeps the keys', async () => {
  const { settings, logger, database } = service.collaborators;
  const listKeys = () =>
    database.selectFrom('working_keys').selectAll().orderBy('purpose').execute();
  const keysBefore = await listKeys();

  expect(await migrateStorage(settings, logger)).toEqual([]);
  expect(await listKeys()).toEqual(keysBefore);
});

test('a database that cannot be reached stops the command and names the setting', async () => {
  const result = await runAdminCommand(service, ['migrate'], {
    DATABASE_URL: emptyDatabase.url.replace('voter_test_', 'voter_missing_'),
  });
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Check DATABASE_URL'),
  });
});
