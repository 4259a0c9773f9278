import { once } from 'node:events';
import * as graphile from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from '../logger';

interface QueueWorker {
  /** Ends when `signal` aborts, or after losing a connection, in which case call it again. */
  runContinuously: (signal: AbortSignal) => Promise<void>;
  /** Ends when no job is available. */
  drainQueue: () => Promise<void>;
}

export function migrateJobQueue(pool: Pool, logger: Logger): Promise<void> {
  return graphile.runMigrations({ pgPool: pool, logger: adaptLogger(logger) });
}

export function createQueueWorker(
  pool: Pool,
  logger: Logger,
  taskList: graphile.TaskList,
): QueueWorker {
  const options: graphile.RunnerOptions = {
    pgPool: pool,
    taskList,
    // Jobs share the pool with requests, and may take only a part of it.
    concurrency: Math.ceil(pool.options.max / 4),
    logger: adaptLogger(logger),
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a connection cut as a job ends is an unhandled rejection in the worker.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };

  return {
    async runContinuously(signal) {
      const runner = await graphile.run(options);
      const stopRunner = (): void => void runner.stop().catch(() => undefined);
      if (signal.aborted) stopRunner();
      signal.addEventListener('abort', stopRunner);
      try {
        // After a fatal error the runner takes no more jobs, but its promise may never settle.
        await Promise.race([
          runner.promise,
          once(runner.events, 'pool:fatalError').then(stopRunner),
        ]);
      } finally {
        signal.removeEventListener('abort', stopRunner);
      }
    },
    drainQueue: () => graphile.runOnce(options),
  };
}

function adaptLogger(logger: Logger): graphile.Logger {
  return new graphile.Logger(() => (level: string, message) => {
    // The message quotes the job's error, so it goes through the error serializer's redaction.
    if (level === 'error') logger.error({ err: new Error(message) }, 'Job queue error');
  });
}
