import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { deleteExpiredRows } from './expiry-store';

const service = useTestService();

test('a backlog of several batches is deleted, and later rows stay', async () => {
  await sql`
    insert into attempt_limits
    select int4send(index), to_timestamp(index) from generate_series(1, 20002) as index
  `.execute(service.database);

  await deleteExpiredRows(service.database, 'attempt_limits', 'refilled_at', new Date(20_001_000));

  const rows = await service.database.selectFrom('attempt_limits').select('refilled_at').execute();
  expect(rows).toEqual([{ refilled_at: new Date(20_002_000) }]);
});
