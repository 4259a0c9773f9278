import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DatabaseUnavailableError } from '../../../apps/case-service/src/infra/database/connection';
import {
  createDatabase,
  createPool,
  pingDatabase,
} from '../../../apps/case-service/src/infra/database/database';
import { startFaultProxy } from '../../support/fault-proxy';
import { useTestService } from '../../support/service';
import { POLL_OPTIONS } from '../../support/service-process';

const service = useTestService();

async function connectThroughProxy() {
  const proxy = await startFaultProxy(service.databaseUrl);
  const pool = createPool({ databaseUrl: proxy.url, databaseTimeoutMs: 1000 }, 1, service.logger);
  onTestFinished(async () => {
    await proxy.stop();
    await pool.end();
  });
  return { proxy, database: createDatabase(pool) };
}

test('a statement that gets no answer fails as an outage', async () => {
  const { proxy, database } = await connectThroughProxy();
  await vi.waitFor(() => pingDatabase(database), POLL_OPTIONS);

  proxy.dropPackets();

  await expect(pingDatabase(database)).rejects.toThrow(DatabaseUnavailableError);
});

test('the server releases the locks of a transaction whose client is unreachable', async () => {
  const { proxy, database } = await connectThroughProxy();
  const takeLock = sql`select pg_advisory_xact_lock(1)`;
  const interruptedTransaction = database.transaction().execute(async (transaction) => {
    await takeLock.execute(transaction);
    proxy.dropPackets();
  });
  await expect(interruptedTransaction).rejects.toThrow();

  expect((await takeLock.execute(service.database)).rows).toHaveLength(1);
});

test('readiness fails while the database gives no answer', async () => {
  const proxy = await startFaultProxy(service.databaseUrl);
  onTestFinished(proxy.stop);
  const { url } = await service.startInstance({ settings: { databaseUrl: proxy.url } });

  proxy.dropPackets();

  expect((await fetch(`${url}/health/ready`)).status).toBe(503);
});
