import { expect, test } from 'vitest';
import { createEventLoopBarrier } from './event-loop-barrier';

/** Starts two calls from separate callbacks of one turn of the event loop, as two sockets would. */
async function listStepsOfTwoCalls(waitAtBarrier) {
  const steps = [];
  async function runCall() {
    await new Promise((resolve) => setImmediate(resolve));
    await waitAtBarrier();
    steps.push('first');
    await Promise.resolve();
    steps.push('second');
  }
  await Promise.all([runCall(), runCall()]);
  return steps;
}

test('simultaneous calls run each step together', async () => {
  const steps = await listStepsOfTwoCalls(createEventLoopBarrier());

  expect(steps).toEqual(['first', 'first', 'second', 'second']);
});

test('the barrier also holds the calls of a later turn', async () => {
  const waitAtBarrier = createEventLoopBarrier();
  await waitAtBarrier();

  expect(await listStepsOfTwoCalls(waitAtBarrier)).toEqual(['first', 'first', 'second', 'second']);
});
