import { addMilliseconds, DAY_MS } from '@voter/rules';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { createPool } from '../database/database';
import { runTransaction } from '../database/transaction';
import { refuse } from '../refusal';
import { createJobRunner } from './job-runner';
import { enqueueJob, releaseDueJobs } from './job-store';

const service = useTestService();

function createRunner({ run = vi.fn(), sweeps = [] } = {}) {
  const job = { name: 'sample', run };
  const pool = createPool(service.databaseUrl, 4, service.collaborators.logger);
  const runner = createJobRunner(service.collaborators, { pool, jobs: [job], sweeps });
  onTestFinished(async () => {
    await runner.stop();
    await pool.end();
  });
  return { runner, job };
}

const waitFor = (check) => vi.waitFor(check, { timeout: 60_000 });

test('a job runs once, with its payload', async () => {
  const { runner, job } = createRunner();
  await enqueueJob(service.database, job, { id: 'a' });
  await runner.runDueJobs();
  await runner.runDueJobs();
  expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual([{ id: 'a' }]);
});

test('a job is rolled back with its transaction', async () => {
  const { runner, job } = createRunner();
  await runTransaction(service.database, async (transaction) => {
    await enqueueJob(transaction, job, {});
    return refuse('invalid');
  });
  await runner.runDueJobs();
  expect(job.run).not.toHaveBeenCalled();
});

test("a deadline follows the service's clock", async () => {
  const { runner, job } = createRunner();
  const dueAt = addMilliseconds(new Date(), DAY_MS);
  await enqueueJob(service.database, job, {}, dueAt);

  await runner.runDueJobs();
  expect(job.run).not.toHaveBeenCalled();
  service.clock.moveTo(dueAt);
  await runner.runDueJobs();
  expect(job.run).toHaveBeenCalledOnce();
});

test('a failed job runs again', async () => {
  const { runner, job } = createRunner({ run: vi.fn().mockRejectedValueOnce(new Error('Outage')) });
  await enqueueJob(service.database, job, {});
  await runner.runDueJobs();
  await runner.runDueJobs();
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a sweep repeats after a failure', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('Outage'));
  createRunner({ sweeps: [{ name: 'sample', intervalMs: 10, run }] }).runner.start();
  await waitFor(() => expect(run.mock.calls.length).toBeGreaterThan(1));
});

test('the job of a killed process is taken over', async () => {
  const { runner, job } = createRunner();
  await enqueueJob(service.database, job, {});
  await releaseDueJobs(service.database, new Date());
  await sql`
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '2 minutes'
  `.execute(service.database);

  runner.start();

  await waitFor(() => expect(job.run).toHaveBeenCalledOnce());
});

test('jobs still run after a connection is cut while one is being completed', async () => {
  const { runner, job } = createRunner();
  // Ends the session that completes this job, which no timing from outside could guarantee.
  await sql`
    create function end_session() returns trigger language plpgsql as $$
    begin
      perform pg_terminate_backend(pg_backend_pid());
      return old;
    end $$;
    create trigger cut_completion before delete on graphile_worker._private_jobs
      for each row when (old.payload->>'id' = 'before') execute function end_session();
  `.execute(service.database);
  runner.start();
  await enqueueJob(service.database, job, { id: 'before' });
  await waitFor(() => expect(service.logLines.join()).toContain('Failed to complete jobs'));

  await enqueueJob(service.database, job, { id: 'after' });

  await waitFor(() => expect(job.run).toHaveBeenCalledWith(expect.anything(), { id: 'after' }));
});
