import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSpikeDetector } from './spike-detector';

/** Gives the detector after three seconds of evenly spaced calls. */
function receiveCalls(ratePerSecond) {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = new EventEmitter();
  const isUnderSpike = createSpikeDetector(server);
  for (let index = 0; index < 3 * ratePerSecond; index += 1) {
    vi.advanceTimersByTime(1000 / ratePerSecond);
    server.emit('request');
  }
  return isUnderSpike;
}

test('100 calls a second are no spike', () => {
  expect(receiveCalls(100)()).toBe(false);
});

test('200 calls a second are a spike', () => {
  expect(receiveCalls(200)()).toBe(true);
});

test('a spike ends a second after its last call', () => {
  const isUnderSpike = receiveCalls(200);
  vi.advanceTimersByTime(1000);
  expect(isUnderSpike()).toBe(false);
});
