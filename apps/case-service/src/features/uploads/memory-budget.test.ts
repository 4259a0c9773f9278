import { expect, test } from 'vitest';

import { createMemoryBudget } from './memory-budget';

function createFixture() {
  const clock = { timeMs: 0 };
  const budget = createMemoryBudget(100, () => clock.timeMs);
  function receiveBytes(byteCount) {
    const reservation = budget.openReservation();
    reservation.addBytes(byteCount);
    return reservation;
  }
  return { clock, receiveBytes };
}

const isEvicted = (reservation) => reservation.evictionSignal.aborted;

test('among recent uploads, the one that exceeds the budget is evicted', () => {
  const { receiveBytes } = createFixture();
  expect([90, 10, 1].map(receiveBytes).map(isEvicted)).toEqual([false, false, true]);
});

test('a large, slow transfer is evicted in favour of a smaller one', () => {
  const { clock, receiveBytes } = createFixture();
  const slow = receiveBytes(95);
  clock.timeMs = 10_000;
  expect([slow, receiveBytes(10)].map(isEvicted)).toEqual([true, false]);
});

test('a small, slow transfer is not evicted in favour of a larger one', () => {
  const { clock, receiveBytes } = createFixture();
  const slow = receiveBytes(10);
  clock.timeMs = 10_000;
  expect([slow, receiveBytes(95)].map(isEvicted)).toEqual([false, true]);
});

test('a complete upload is never evicted', () => {
  const { clock, receiveBytes } = createFixture();
  const complete = receiveBytes(95);
  complete.markComplete();
  clock.timeMs = 10_000;
  expect([complete, receiveBytes(10)].map(isEvicted)).toEqual([false, true]);
});

test('releasing twice frees the bytes once', () => {
  const { receiveBytes } = createFixture();
  const released = receiveBytes(60);
  released.release();
  released.release();
  expect([100, 1].map(receiveBytes).map(isEvicted)).toEqual([false, true]);
});
