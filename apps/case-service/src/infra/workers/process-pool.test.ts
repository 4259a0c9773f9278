import { expect, onTestFinished, test, vi } from 'vitest';

import { createProcessPool, resolveWorkerUrl } from './process-pool';

function createPool(options = {}) {
  const logger = { warn: vi.fn(), error: vi.fn() };
  const pool = createProcessPool({
    workerUrl: new URL('../../../../../test/support/scripted-worker.ts', import.meta.url),
    workerCount: 1,
    maxQueueLength: 1,
    timeoutMs: 100_000,
    logger,
    ...options,
  });
  onTestFinished(pool.close);
  const getWorkerPid = async () => (await pool.runTask('describe')).result.pid;
  return { ...pool, logger, getWorkerPid };
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

test('one worker process serves consecutive tasks, even with no queue', async () => {
  const { getWorkerPid } = createPool({ maxQueueLength: 0 });

  expect(await getWorkerPid()).toBe(await getWorkerPid());
});

test('a task beyond the queue is refused before the accepted ones finish', async () => {
  const { runTask, isFull } = createPool();
  const accepted = [runTask('describe'), runTask('describe')];

  expect(isFull()).toBe(true);
  expect(await Promise.race([...accepted, runTask('describe')])).toEqual({ kind: 'busy' });
  expect(await Promise.all(accepted)).toMatchObject([{ kind: 'done' }, { kind: 'done' }]);
  expect(isFull()).toBe(false);
});

test.each(['throw', 'crash'])('a queued task still runs after a %s', async (command) => {
  const { runTask, logger } = createPool();

  const outcomes = await Promise.all([runTask(command), runTask('describe')]);

  expect(outcomes).toMatchObject([{ kind: 'failed' }, { kind: 'done' }]);
  expect(logger.error).toHaveBeenCalled();
});

test('a worker that dies while idle is replaced', async () => {
  const { getWorkerPid, logger } = createPool();
  const pid = await getWorkerPid();

  process.kill(pid, 'SIGKILL');
  await expect.poll(() => logger.error, { timeout: 60_000 }).toHaveBeenCalled();

  expect(await getWorkerPid()).not.toBe(pid);
});

test('a worker that exceeds the timeout is killed and replaced', async () => {
  const { runTask, getWorkerPid } = createPool();
  const pid = await getWorkerPid();
  // Only the hanging task gets a short timeout, so a slow machine cannot fail the others.
  const createTimeout = AbortSignal.timeout;
  vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => createTimeout(50));

  expect(await runTask('hang')).toEqual({ kind: 'failed' });

  await expect.poll(() => isRunning(pid), { timeout: 60_000 }).toBe(false);
  expect(await getWorkerPid()).not.toBe(pid);
});

test('closing answers busy to the unfinished tasks and stops the workers', async () => {
  const { runTask, getWorkerPid, close } = createPool();
  const pid = await getWorkerPid();
  const outcomes = Promise.all([runTask('hang'), runTask('describe')]);

  await close();

  expect(await outcomes).toEqual([{ kind: 'busy' }, { kind: 'busy' }]);
  expect(isRunning(pid)).toBe(false);
});

test("a worker does not inherit the service's secrets", async () => {
  vi.stubEnv('SECRET_KEYS', 'secret');
  onTestFinished(vi.unstubAllEnvs);

  const { result } = await createPool().runTask('describe');

  expect(result.environment).not.toHaveProperty('SECRET_KEYS');
});

test.each([
  ['file:///src/pdf/pool.ts', 'file:///src/pdf/pdf-worker.ts'],
  ['file:///dist/chunk-1.js', 'file:///dist/pdf-worker.js'],
])('the worker of %s is %s', (callerUrl, expected) => {
  expect(resolveWorkerUrl('pdf-worker', callerUrl).href).toBe(expected);
});
