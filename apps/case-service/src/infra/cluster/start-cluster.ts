import cluster, { type Worker } from 'node:cluster';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Logger } from '../logger';
import { startListening, waitUntilBuilt } from './startup-messages';

const RESTART_DELAY_MS = 1000;
/** Within the 30 s that orchestrators usually allow between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** libuv and glibc read these only when a process starts. */
const WORKER_ENVIRONMENT_DEFAULTS = {
  // With four threads, file writes and password hashes would wait behind image work.
  UV_THREADPOOL_SIZE: 16,
  // Without these, glibc keeps the memory of freed file buffers.
  MALLOC_ARENA_MAX: 2,
  MALLOC_MMAP_THRESHOLD_: 4 * 1024 * 1024,
  // A fixed mmap threshold also fixes this one, at a size that returns pages after every call.
  MALLOC_TRIM_THRESHOLD_: 16 * 1024 * 1024,
};

const WORKER_V8_FLAGS = [
  // In a larger young generation, a call's objects die before V8 has to copy them.
  '--max-semi-space-size=32',
  // File buffers count towards the heap's limit, and would force a full collection every few uploads.
  '--heap-growing-percent=150',
];

interface ClusterOptions {
  /** A module that listens after `waitForListenMessage`, and exits after SIGTERM. */
  workerUrl: URL;
  processCount: number;
  logger: Logger;
}

interface Cluster {
  /** Stops every worker. Gives the exit code: 0 if all of them stopped gracefully. */
  stop: () => Promise<number>;
}

/**
 * Resolves once every worker listens, and from then on replaces any that exits. Node ends the
 * workers if this process dies.
 */
export async function startCluster(options: ClusterOptions): Promise<Cluster> {
  const { workerUrl, processCount, logger } = options;
  const workers = new Set<Worker>();
  const shutdown = new AbortController();

  function forkWorker(): Worker {
    const worker = cluster.fork({ ...WORKER_ENVIRONMENT_DEFAULTS, ...process.env });
    workers.add(worker);
    worker.once('exit', () => workers.delete(worker));
    worker.on('error', (error) => logger.warn({ err: error }, 'Service process is unreachable'));
    worker.once('listening', () => {
      worker.once('exit', (exitCode, signal) => {
        if (shutdown.signal.aborted) return;
        logger.error({ workerPid: worker.process.pid, exitCode, signal }, 'Service process exited');
        void replaceWorker();
      });
    });
    return worker;
  }

  // They start listening together. Otherwise the first would get all of a proxy's connections.
  async function startWorkers(count: number): Promise<void> {
    const newWorkers = Array.from({ length: count }, forkWorker);
    await Promise.all(newWorkers.map(waitUntilBuilt));
    await Promise.all(newWorkers.map(startListening));
  }

  async function replaceWorker(): Promise<void> {
    try {
      await delay(RESTART_DELAY_MS, undefined, { signal: shutdown.signal });
      await startWorkers(1);
    } catch (error) {
      if (shutdown.signal.aborted) return;
      logger.error({ err: error }, 'Service process did not start');
      void replaceWorker();
    }
  }

  cluster.setupPrimary({
    exec: fileURLToPath(workerUrl),
    execArgv: [...WORKER_V8_FLAGS, ...process.execArgv],
  });
  await startWorkers(processCount);

  return {
    async stop() {
      shutdown.abort();
      const exitCodes = await Promise.all([...workers].map(stopWorker));
      if (exitCodes.every((exitCode) => exitCode === 0)) return 0;
      logger.error({ exitCodes }, 'A service process did not stop gracefully');
      return 1;
    },
  };
}

function stopWorker(worker: Worker): Promise<number | null> {
  setTimeout(() => worker.process.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS).unref();
  worker.process.kill('SIGTERM');
  return new Promise((resolve) => worker.once('exit', resolve));
}
