import type { Server } from 'node:http';

const WINDOW_MS = 1000;
/** Whole journeys stay below this, because their images saturate a core first. */
const SPIKE_CALL_COUNT = 150;

/** Gives a function that tells whether this process had a spike of calls in the last second. */
export function createSpikeDetector(server: Server): () => boolean {
  let callCount = 0;
  let countStartMs = performance.now();
  let spikeEndMs = 0;

  server.on('request', () => {
    callCount += 1;
    if (callCount < SPIKE_CALL_COUNT) return;
    const nowMs = performance.now();
    if (nowMs - countStartMs < WINDOW_MS) spikeEndMs = nowMs + WINDOW_MS;
    callCount = 0;
    countStartMs = nowMs;
  });
  return () => performance.now() < spikeEndMs;
}
