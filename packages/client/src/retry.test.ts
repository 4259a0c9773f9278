import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fail } from './result';
import { retryTransientFailures } from './retry';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => void vi.restoreAllMocks().useRealTimers());

async function recordAttemptTimes(result) {
  const times = [];
  void retryTransientFailures(async () => {
    times.push(Date.now());
    return result;
  });
  await vi.runAllTimersAsync();
  return times;
}

const failAsBusy = (retryAfterMs) => ({ ok: false, failure: { code: 'busy', retryAfterMs } });

test('the delay doubles, and the fourth attempt is the last', async () => {
  expect(await recordAttemptTimes(fail('timeout'))).toEqual([0, 500, 1500, 3500]);
});

test('Retry-After is added to the delay', async () => {
  expect(await recordAttemptTimes(failAsBusy(5000))).toEqual([0, 5500, 11_500, 18_500]);
});

test('a long Retry-After is left to the caller', async () => {
  expect(await recordAttemptTimes(failAsBusy(60_000))).toEqual([0]);
});
