import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createJobRunner } from './job-runner';

function createRunner(...runs) {
  const sweeps = runs.map((run) => ({ name: 'sample', intervalMs: 10, run }));
  const runner = createJobRunner({ logger: { error: vi.fn() } }, sweeps);
  onTestFinished(runner.stop);
  return runner;
}

function createRecordingSweep(events, name) {
  return async () => {
    events.push(`${name} started`);
    await yieldToEventLoop();
    events.push(`${name} ended`);
  };
}

test('a sweep repeats after a failure', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('Outage'));
  createRunner(run).start();
  await expect.poll(() => run.mock.calls.length, { timeout: 60_000 }).toBeGreaterThan(1);
});

test('due jobs run one after another, in the listed order', async () => {
  const events = [];
  await createRunner(
    createRecordingSweep(events, 'a'),
    createRecordingSweep(events, 'b'),
  ).runDueJobs();
  expect(events).toEqual(['a started', 'a ended', 'b started', 'b ended']);
});

test('passes of one sweep never overlap', async () => {
  const events = [];
  const runner = createRunner(createRecordingSweep(events, 'a'));
  await Promise.all([runner.runDueJobs(), runner.runDueJobs()]);
  expect(events).toEqual(['a started', 'a ended', 'a started', 'a ended']);
});

test('stopping aborts the pass in progress and waits for it', async () => {
  const run = vi.fn((_collaborators, signal) => once(signal, 'abort').then(yieldToEventLoop));
  const runner = createRunner(run);
  runner.start();
  await yieldToEventLoop();
  await runner.stop();
  expect(run).toHaveResolvedTimes(1);
});

test.each([
  ['start', true],
  ['runDueJobs', false],
])('under a spike, a pass run by %s is told to yield: %s', async (method, expected) => {
  const run = vi.fn(async (_collaborators, _signal, shouldYield) => shouldYield());
  const runner = createJobRunner({}, [{ name: 'sample', intervalMs: 10, run }], () => true);
  await runner[method]();
  await runner.stop();
  expect(run).toHaveLastResolvedWith(expected);
});
