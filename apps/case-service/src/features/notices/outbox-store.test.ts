import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { leaseDueNotices } from './outbox-store';

const service = useTestService();

/** Every `dueInterval`th notice is due, and the others are settled. */
function insertNotices({ count, dueInterval }) {
  const dueAt = sql`
    case when index % ${dueInterval} = 0 then now() - index % 7 * interval '1 second' end
  `;
  return sql`
    insert into notices (request_id, kind, created_at, email_due_at, push_due_at)
    select gen_random_uuid(), 'submitted', now(), ${dueAt}, null
    from generate_series(1, ${count}) as index
  `.execute(service.database);
}

test('a lease does not read a backlog that grew since the statistics were taken', async () => {
  const backlogSize = 5000;
  await insertNotices({ count: 20_000, dueInterval: 100 });
  await sql`analyze notices`.execute(service.database);
  await insertNotices({ count: backlogSize, dueInterval: 1 });

  const { rows } = await service.database.transaction().execute(async (transaction) => {
    await leaseDueNotices(transaction, 'email', 16);
    return sql`
      select (seq_tup_read + idx_tup_fetch)::integer as "readRowCount"
      from pg_stat_xact_user_tables where relname = 'notices'
    `.execute(transaction);
  });

  expect(rows[0].readRowCount).toBeLessThan(backlogSize / 10);
});
