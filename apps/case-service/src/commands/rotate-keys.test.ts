import { randomBytes } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { runAdminCommand } from '../../../../test/support/admin-command';
import { formatSecretKeys } from '../../../../dev/production-settings';
import { createCaller } from '../../../../test/support/caller';
import { useTestService } from '../../../../test/support/service';

const service = useTestService();
const newKey = { id: 'new', bytes: randomBytes(32) };
let applicant, request, startedBefore, startedAfter;

const startWithKeys = (secretKeys) =>
  service.startInstance({ settings: { secretKeys, publicUrl: service.url } });
const getSealingGeneration = ({ collaborators }) =>
  collaborators.sealer.sealJson('row:1', '').readUInt32BE(1);

beforeAll(async () => {
  applicant = await service.createApplicant();
  request = await applicant.submitRequest();
  const bothKeys = [newKey, ...service.secretKeys];
  startedBefore = await startWithKeys(bothKeys);
  const result = await runAdminCommand(service, ['rotate-keys'], {
    SECRET_KEYS: formatSecretKeys(bothKeys),
  });
  expect(result).toMatchObject({ exitCode: 0 });
  startedAfter = await startWithKeys([newKey]);
});

test('the new key alone opens earlier tokens, requests and files', async () => {
  const call = createCaller(startedAfter.url, applicant.token);
  const { body } = await call('GET /requests/:id', { params: { id: request.id } });
  expect(body.card).toEqual(request.card);
  const fileUrl = body.documents[0].url.replace(service.url, startedAfter.url);
  expect((await fetch(fileUrl)).status).toBe(200);
});

test('new data is sealed with a new key', () => {
  expect(getSealingGeneration(startedAfter)).toBe(2);
});

test('a running service opens data sealed with a key made after it started', async () => {
  const sealed = startedAfter.collaborators.sealer.sealJson('row:1', 'Belén');
  expect(await startedBefore.collaborators.sealer.openJson('row:1', sealed)).toBe('Belén');
});

test('a running service moves to the new key by itself', async () => {
  await startedBefore.runDueJobs();
  expect(getSealingGeneration(startedBefore)).toBe(2);
});

test('look-up hashes do not change', () => {
  expect(startedAfter.collaborators.sealer.hash('name', 'A')).toEqual(
    service.collaborators.sealer.hash('name', 'A'),
  );
});

test('a service does not start with the old key alone', async () => {
  await expect(startWithKeys(service.secretKeys)).rejects.toThrow(
    'SECRET_KEYS lacks the key "new"',
  );
});

test('a service does not start with a wrong key under the right id', async () => {
  await expect(startWithKeys([{ ...newKey, bytes: randomBytes(32) }])).rejects.toThrow(
    'SECRET_KEYS does not open',
  );
});
