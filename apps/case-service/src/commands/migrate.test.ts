import { afterAll, beforeAll, expect, test } from 'vitest';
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
