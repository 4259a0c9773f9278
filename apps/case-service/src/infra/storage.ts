import { createDatabase, createPool, type Database } from './database/database';
import { applyMigrations, assertMigrated } from './database/migrate';
import type { Logger } from './logger';
import { createMissingKeys, loadWorkingKeys } from './sealing/keyring';
import { createSealer, type Sealer } from './sealing/sealer';
import type { StorageSettings } from './settings';

export interface Storage {
  database: Database;
  /**
   * One connection for reloading keys and elections. On the main pool a reload could deadlock,
   * because every connection there may be in a transaction that waits for it.
   */
  cacheDatabase: Database;
  sealer: Sealer;
  close: () => Promise<void>;
}

/** Brings the schema up to date and creates the working keys. Gives the migrations it applied. */
export async function migrateStorage(
  { databaseUrl, secretKeys }: Pick<StorageSettings, 'databaseUrl' | 'secretKeys'>,
  logger: Logger,
): Promise<string[]> {
  const pool = createPool({ databaseUrl }, 1, logger);
  try {
    const database = createDatabase(pool);
    const appliedNames = await applyMigrations(database);
    await createMissingKeys(database, secretKeys);
    return appliedNames;
  } finally {
    await pool.end();
  }
}

/** Throws a `StartupError` if migrations are pending or `secretKeys` do not open the data. */
export async function openStorage(settings: StorageSettings, logger: Logger): Promise<Storage> {
  const pool = createPool(settings, settings.databasePoolSize, logger);
  const cachePool = createPool(settings, 1, logger);
  const database = createDatabase(pool);
  const cacheDatabase = createDatabase(cachePool);

  async function close(): Promise<void> {
    await Promise.all([pool.end(), cachePool.end()]);
  }

  try {
    await assertMigrated(database);
    const sealer = await createSealer(() => loadWorkingKeys(cacheDatabase, settings.secretKeys));
    return { database, cacheDatabase, sealer, close };
  } catch (error) {
    await close();
    throw error;
  }
}
