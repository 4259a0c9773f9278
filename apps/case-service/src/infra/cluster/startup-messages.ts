import type { Worker } from 'node:cluster';
import { z } from 'zod';
import { describeStartupError, StartupError } from '../startup-error';

const BUILT_MESSAGE = 'built';
const LISTEN_MESSAGE = 'listen';
const failureMessageSchema = z.object({ startupFailure: z.string() });

/** In a worker: tells the primary that the service is built, and resolves when it may listen. */
export function waitForListenMessage(): Promise<void> {
  return new Promise((resolve) => {
    process.on('message', (message) => {
      if (message === LISTEN_MESSAGE) resolve();
    });
    process.send?.(BUILT_MESSAGE);
  });
}

/** Ends a worker. The primary prints the reason, once for all workers. */
export async function reportStartupFailure(error: unknown): Promise<never> {
  const message = { startupFailure: describeStartupError(error) };
  await new Promise((resolve) => process.send?.(message, resolve));
  process.exit(1);
}

export function waitUntilBuilt(worker: Worker): Promise<void> {
  return new Promise((resolve, reject) => {
    addFailureListener(worker, reject);
    worker.on('message', (message) => {
      if (message === BUILT_MESSAGE) resolve();
    });
  });
}

export function startListening(worker: Worker): Promise<unknown> {
  return new Promise((resolve, reject) => {
    addFailureListener(worker, reject);
    worker.once('listening', resolve);
    worker.send(LISTEN_MESSAGE, (error) => {
      if (error) reject(error);
    });
  });
}

function addFailureListener(worker: Worker, onFailure: (error: StartupError) => void): void {
  worker.on('message', (message) => {
    const { data } = failureMessageSchema.safeParse(message);
    if (data) onFailure(new StartupError(data.startupFailure));
  });
  // Unlike 'exit', this event follows the worker's last message.
  worker.once('disconnect', () =>
    onFailure(new StartupError('A service process exited at start.')),
  );
}
