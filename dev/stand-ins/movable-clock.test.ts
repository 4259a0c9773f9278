import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMovableClock } from './movable-clock';

const realNow = new Date('2027-01-10T12:00:00Z');

beforeEach(() => vi.useFakeTimers({ now: realNow }));
afterEach(() => vi.useRealTimers());

test('a moved clock keeps ticking from the new instant', () => {
  const clock = createMovableClock();

  clock.moveTo(new Date('2027-03-01T00:00:00Z'));
  vi.advanceTimersByTime(5000);

  expect(clock.now()).toEqual(new Date('2027-03-01T00:00:05Z'));
});

test('moving to null restores real time', () => {
  const clock = createMovableClock();
  clock.moveTo(new Date('2027-03-01T00:00:00Z'));

  clock.moveTo(null);

  expect(clock.now()).toEqual(realNow);
});
