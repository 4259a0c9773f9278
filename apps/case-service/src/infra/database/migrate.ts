import { Migrator, sql, type Migration } from 'kysely';
import pg from 'pg';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { migrations } from './migrations';

/** While a migration waits for a table's lock, the running service's statements wait behind it. */
const LOCK_TIMEOUT_MS = 2000;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

/** Applies the pending migrations in one transaction and gives their names. */
export async function applyMigrations(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error instanceof pg.DatabaseError && error.code === LOCK_TIMEOUT_SQLSTATE) {
    throw new StartupError(
      'A long transaction, such as an export or a backup, holds a table. Nothing was changed. Run the command again later.',
    );
  }
  if (error instanceof Error) throw error;
  return results.map(({ migrationName }) => migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
  const known = await createMigrator(database).getMigrations();
  if (known.some(({ executedAt }) => !executedAt)) {
    throw new StartupError('The database has pending migrations. Run: npm run admin -- migrate');
  }
}

function createMigrator(database: Database): Migrator {
  const entries = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(transaction) {
        await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(transaction);
        await sql.raw(statements).execute(transaction);
      },
    },
  ]);
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(entries)) },
  });
}
