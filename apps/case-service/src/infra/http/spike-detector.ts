import type { Server } from 'node:http';

/** Whole journeys stay below this, because their images saturate a core first. */
const SPIKE_CALLS_PER_SECOND = 150;
const SAMPLE_CALL_COUNT = 50;
const SPIKE_HOLD_MS = 1000;

/** Gives a function that tells whether this process had a spike of calls in the last second. */
export function createSpikeDetector(server: Server): () => boolean {
  let callCount = 0;
  let countStartMs = performance.now();
  let spikeEndMs = 0;

  server.on('request', () => {
    callCount += 1;
    if (callCount < SAMPLE_CALL_COUNT) return;
    const nowMs = performance.now();
    const callsPerSecond = (1000 * callCount) / (nowMs - countStartMs);
    if (callsPerSecond > SPIKE_CALLS_PER_SECOND) spikeEndMs = nowMs + SPIKE_HOLD_MS;
    callCount = 0;
    countStartMs = nowMs;
  });
  return () => performance.now() < spikeEndMs;
}
