import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Logger } from '../logger';
import type { Sweep } from './job';

const MIN_SPIKE_INTERVAL_MS = 2000;

export interface JobRunner {
  /** Repeats every sweep in the background until `stop`. */
  start: () => void;
  /** Runs every sweep once, in order. */
  runDueJobs: () => Promise<void>;
  /** Resolves once the work in progress has finished. */
  stop: () => Promise<void>;
}

export function createJobRunner<Collaborators extends { logger: Logger }>(
  collaborators: Collaborators,
  sweeps: Sweep<Collaborators>[],
  isUnderSpike = (): boolean => false,
): JobRunner {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);
  const loops: Promise<void>[] = [];

  // Passes of one sweep never overlap, so `runDueJobs` also waits for a background pass.
  const serialSweeps = sweeps.map((sweep) => {
    const runSerially = pLimit(1);
    return {
      ...sweep,
      run: (shouldYield: () => boolean) =>
        runSerially(() => sweep.run(collaborators, signal, shouldYield)),
    };
  });

  async function repeatSweep({
    name,
    intervalMs,
    run,
  }: (typeof serialSweeps)[number]): Promise<void> {
    while (!signal.aborted) {
      await run(isUnderSpike).catch((error: unknown) => {
        collaborators.logger.error({ err: error, task: name }, 'Background task failed');
      });
      const delayMs = isUnderSpike() ? Math.max(intervalMs, MIN_SPIKE_INTERVAL_MS) : intervalMs;
      await delay(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    start() {
      loops.push(...serialSweeps.map(repeatSweep));
    },
    async runDueJobs() {
      for (const sweep of serialSweeps) await sweep.run(() => false);
    },
    async stop() {
      shutdown.abort();
      await Promise.all(loops);
    },
  };
}
