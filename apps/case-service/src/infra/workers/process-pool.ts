import { extname } from 'node:path';

import pLimit from 'p-limit';
import type { BaseLogger } from 'pino';
import { Tinypool } from 'tinypool';

const IDLE_TIMEOUT_MS = 10 * 60_000;

export interface ProcessPoolOptions {
  /** A module whose default export handles one task. */
  workerUrl: URL;
  workerCount: number;
  /** How many tasks may wait for a worker. */
  maxQueueLength: number;
  /** A worker that spends longer than this on one task is killed. */
  timeoutMs: number;
  v8Flags?: string[];
  logger: Pick<BaseLogger, 'warn' | 'error'>;
}

type TaskOutcome<Result> = { kind: 'done'; result: Result } | { kind: 'busy' } | { kind: 'failed' };

interface ProcessPool<Task, Result> {
  isFull: () => boolean;
  runTask: (task: Task) => Promise<TaskOutcome<Result>>;
  close: () => Promise<void>;
}

/** A worker is its caller's sibling, with the same extension, in the source and in the bundle. */
export function resolveWorkerUrl(name: `${string}-worker`, callerUrl: string): URL {
  return new URL(`${name}${extname(callerUrl)}`, callerUrl);
}

/**
 * A bounded pool of child processes, started on demand. Unlike a thread, a process has its own
 * scheduling priority on every platform, and a crash in its native code spares the service.
 */
export function createProcessPool<Task, Result>(
  options: ProcessPoolOptions,
): ProcessPool<Task, Result> {
  const { workerUrl, workerCount, maxQueueLength, timeoutMs, v8Flags = [], logger } = options;
  const loaderFlags = workerUrl.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const workers = new Tinypool({
    filename: workerUrl.href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: [...v8Flags, ...loaderFlags],
    // Workers parse untrusted files, so they inherit none of the service's secrets.
    env: {},
  });
  workers.on('error', (error: unknown) => logger.error({ err: error }, 'Idle worker exited'));

  // Tasks wait here rather than in Tinypool, which starts a replacement worker only when a task is
  // submitted. This also keeps time spent in the queue out of `timeoutMs`.
  const limit = pLimit(workerCount);
  let isClosed = false;

  const isFull = (): boolean =>
    limit.activeCount + limit.pendingCount >= workerCount + maxQueueLength;

  function reportFailure(error: unknown): TaskOutcome<Result> {
    // A task that a shutdown interrupted is not at fault, and can be sent again.
    if (isClosed) return { kind: 'busy' };
    logger.error({ err: error, workerUrl: workerUrl.href }, 'Worker task failed');
    return { kind: 'failed' };
  }

  async function runInWorker(task: Task): Promise<TaskOutcome<Result>> {
    if (isClosed) return { kind: 'busy' };
    try {
      // Tinypool cannot know the worker's return type.
      const result = (await workers.run(task, {
        signal: AbortSignal.timeout(timeoutMs),
      })) as Result;
      return { kind: 'done', result };
    } catch (error) {
      return reportFailure(error);
    }
  }

  return {
    isFull,
    runTask: async (task) => (isFull() ? { kind: 'busy' } : limit(runInWorker, task)),
    close: async () => {
      isClosed = true;
      await workers.destroy();
    },
  };
}
