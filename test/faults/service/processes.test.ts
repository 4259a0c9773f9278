import { connect } from 'node:net';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { lockAccount } from '../../../apps/case-service/src/features/accounts/account-store';
import { createApplicant } from '../../support/applicant';
import { waitForBlockedStatement } from '../../support/database-faults';
import { formatSecretKeys } from '../../../dev/production-settings';
import { useTestService } from '../../support/service';
import { POLL_OPTIONS, useServiceProcesses } from '../../support/service-process';
import { runWithoutMediaStore, sendUpload } from '../../support/upload';

const service = useTestService();
const { spawnInstance, startInstance, killInstances } = useServiceProcesses(service);
afterEach(killInstances);

const ONE_PROCESS = { PROCESS_COUNT: '1' };

test('a killed worker is replaced', async () => {
  const { url, listWorkerPids } = await startInstance(ONE_PROCESS);

  process.kill(listWorkerPids()[0], 'SIGKILL');

  await expect.poll(listWorkerPids, POLL_OPTIONS).toHaveLength(2);
  expect((await fetch(`${url}/health/live`)).status).toBe(200);
});

test('workers exit when the primary is killed', async () => {
  const { child } = await startInstance();

  child.kill('SIGKILL');

  // The pipe stays open for as long as any worker holds it.
  await expect.poll(() => child.stdout.readableEnded, POLL_OPTIONS).toBe(true);
});

test('SIGTERM closes an unused connection and lets the call in progress finish', async () => {
  const instance = await startInstance(ONE_PROCESS);
  const unusedSocket = connect(new URL(instance.url).port, '127.0.0.1');
  unusedSocket.on('error', () => undefined).resume();
  onTestFinished(() => void unusedSocket.destroy());
  const applicant = await createApplicant(instance);

  let response;
  await service.database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, applicant.accountId);
    response = applicant.call('PATCH /account', { body: { locale: 'en' } });
    await waitForBlockedStatement(service);
    instance.child.kill('SIGTERM');
    await expect.poll(() => unusedSocket.closed, POLL_OPTIONS).toBe(true);
  });

  expect((await response).status).toBe(200);
  expect(await instance.exitCode).toBe(0);
});

test('keys that do not open the data stop the start, with one message', async () => {
  const SECRET_KEYS = formatSecretKeys([{ id: 'other', bytes: Buffer.alloc(32) }]);

  const { exitCode, errorLines } = await spawnInstance({ SECRET_KEYS });

  expect(await exitCode).toBe(1);
  expect(errorLines.filter((line) => line.startsWith('SECRET_KEYS lacks'))).toHaveLength(1);
});

test('a port in use stops the start and names the setting', async () => {
  const PORT = new URL(service.url).port;

  const { exitCode, errorLines } = await spawnInstance({ ...ONE_PROCESS, PORT });

  expect(await exitCode).toBe(1);
  expect(errorLines.at(-1)).toContain('Check HOST and PORT');
});

test('a process that starts while the media directory is missing acknowledges no file', async () => {
  await sendUpload(await service.createApplicant());

  const response = await runWithoutMediaStore(service, async () =>
    sendUpload(await createApplicant(await startInstance(ONE_PROCESS))),
  );

  expect(response.body.code).toBe('busy');
});
