import { setImmediate } from 'node:timers/promises';

/**
 * Gives a function that waits until the event loop has read every ready socket. Its callers resume
 * together, and so run each later step back to back, with that step's code still in the CPU's cache.
 */
export function createEventLoopBarrier(): () => Promise<void> {
  let barrier: Promise<void> | null = null;
  return () => {
    barrier ??= setImmediate().then(() => {
      barrier = null;
    });
    return barrier;
  };
}
