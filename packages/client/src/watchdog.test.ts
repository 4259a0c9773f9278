import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fail } from './result';
import { runWithWatchdog } from './watchdog';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startEndlessTransfer(callerSignal?) {
  let watchdog;
  const result = runWithWatchdog((givenWatchdog) => {
    watchdog = givenWatchdog;
    return new Promise((_, reject) => watchdog.signal.addEventListener('abort', reject));
  }, callerSignal);
  return { watchdog, result };
}

test('a transfer times out after 15 s without progress', async () => {
  const { result } = startEndlessTransfer();
  vi.advanceTimersByTime(15_000);
  expect(await result).toEqual(fail('timeout'));
});

test('progress restarts the timeout', () => {
  const { watchdog } = startEndlessTransfer();
  vi.advanceTimersByTime(14_999);
  watchdog.reset();
  vi.advanceTimersByTime(14_999);
  expect(watchdog.signal.aborted).toBe(false);
});

test("the caller's abort is not reported as a timeout", async () => {
  const controller = new AbortController();
  const { result } = startEndlessTransfer(controller.signal);
  controller.abort();
  expect(await result).toEqual(fail('aborted'));
});

test('a transfer can ask for a longer timeout', () => {
  const { watchdog } = startEndlessTransfer();
  watchdog.reset(60_000);
  vi.advanceTimersByTime(59_999);
  expect(watchdog.signal.aborted).toBe(false);
});
