import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../../../../../../dev/database';
import { listTallies } from '../../../features/dashboard/tally-store';
import { createDatabase, createPool } from '../database';
import { migrations } from '.';

const MIGRATION_NAME = '013-batched-writes';

async function createEarlierDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const pool = createPool({ databaseUrl: url }, 1, console);
  onTestFinished(() => pool.end().then(drop));
  for (const [name, statements] of Object.entries(migrations)) {
    if (name < MIGRATION_NAME) await pool.query(statements);
  }
  return createDatabase(pool);
}

test('a request stored before the migration and changed after it is counted once', async () => {
  const database = await createEarlierDatabase();
  const electionId = randomUUID();
  await sql`
    insert into requests (
      id, folio, account_id, election_id, modality, status, country, version, submitted_at,
      updated_at, reason_codes
    ) values (
      ${randomUUID()}, '333-444-666', ${randomUUID()}, ${electionId}, 'abroad_postal', 'submitted',
      'US', 1, now(), now(), '{}'
    )
  `.execute(database);

  await sql.raw(migrations[MIGRATION_NAME]).execute(database);
  await sql`update requests set status = 'in_review'`.execute(database);

  const tallies = await listTallies(database, electionId, 'UTC');
  expect(tallies.filter(({ dimension }) => dimension === 'status')).toEqual([
    { dimension: 'status', key: 'in_review', amount: 1 },
  ]);
});
