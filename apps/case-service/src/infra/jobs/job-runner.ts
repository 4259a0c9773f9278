import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { Logger } from '../logger';
import type { Job, Sweep } from './job';
import { countDueJobs, releaseDueJobs, retryFailedJobs, unlockAbandonedJobs } from './job-store';
import { createQueueWorker } from './queue-worker';

const OUTBOX_INTERVAL_MS = 500;
const UNLOCK_INTERVAL_MS = 15_000;
const WORKER_RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Runs jobs and sweeps in the background until `stop`. */
  start: () => void;
  /** Runs every sweep and every job that is due by the clock, failed ones included. */
  runDueJobs: () => Promise<void>;
  /** Resolves once the work in progress has finished. */
  stop: () => Promise<void>;
}

interface JobRunnerOptions<Collaborators> {
  pool: Pool;
  jobs: Job<Collaborators, never>[];
  sweeps: Sweep<Collaborators>[];
}

export function createJobRunner<
  Collaborators extends { clock: Clock; database: Database; logger: Logger },
>(
  collaborators: Collaborators,
  { pool, jobs, sweeps }: JobRunnerOptions<Collaborators>,
): JobRunner {
  const { clock, database, logger } = collaborators;
  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);
  const loops: Promise<void>[] = [];

  const worker = createQueueWorker(
    pool,
    logger,
    Object.fromEntries(
      // `enqueueJob` checked the payload's type against the same job.
      jobs.map((job) => [job.name, (payload: unknown) => job.run(collaborators, payload as never)]),
    ),
  );

  // Passes of one sweep never overlap, so `runDueJobs` also waits for a background pass.
  const serialSweeps = sweeps.map((sweep) => {
    const runSerially = pLimit(1);
    return { ...sweep, run: () => runSerially(() => sweep.run(collaborators, signal)) };
  });

  async function repeatTask(
    name: string,
    intervalMs: number,
    runTask: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await runTask().catch((error: unknown) => {
        logger.error({ err: error, task: name }, 'Background task failed');
      });
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  async function hasDueJobs(): Promise<boolean> {
    return (await countDueJobs(database, clock.now())) > 0;
  }

  return {
    start() {
      loops.push(
        repeatTask('run-jobs', WORKER_RESTART_DELAY_MS, () => worker.runContinuously(signal)),
        repeatTask('release-jobs', OUTBOX_INTERVAL_MS, () => releaseDueJobs(database, clock.now())),
        repeatTask('unlock-jobs', UNLOCK_INTERVAL_MS, () => unlockAbandonedJobs(database)),
        ...serialSweeps.map(({ name, intervalMs, run }) => repeatTask(name, intervalMs, run)),
      );
    },
    async runDueJobs() {
      await retryFailedJobs(database);
      // A job can leave work for a sweep, and a sweep can enqueue a job.
      do {
        while (await hasDueJobs()) {
          await releaseDueJobs(database, clock.now());
          await worker.drainQueue();
        }
        for (const sweep of serialSweeps) await sweep.run();
      } while (await hasDueJobs());
    },
    async stop() {
      shutdown.abort();
      await Promise.all(loops);
    },
  };
}
