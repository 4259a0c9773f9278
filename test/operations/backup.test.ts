import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/database';
import { listenWithStandIns } from '../../dev/listen-with-stand-ins';
import { runAdminCommand } from '../support/admin-command';
import { createApplicant } from '../support/applicant';
import { createClaimedCase } from '../support/cases';
import { startTestService } from '../support/service';
import { createStaff } from '../support/staff-member';

const runProgram = promisify(execFile);

let requestIds, originalCases, restored;

// Follows docs/backup.md. The original database and media store are gone before the restore.
beforeAll(async () => {
  const backupDirectory = await mkdtemp(join(tmpdir(), 'voter-backup-'));
  const dumpPath = join(backupDirectory, 'database.dump');
  const mediaDirectory = join(backupDirectory, 'media');

  const original = await startTestService();
  try {
    requestIds = await createRequestsAcrossKeyRotation(original);
    originalCases = await readCases(original);
    await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, original.databaseUrl]);
    await cp(original.mediaDirectory, mediaDirectory, { recursive: true });
  } finally {
    await original.stop();
  }

  const { url: databaseUrl, drop: dropDatabase } = await createThrowawayDatabase();
  const restoreOptions = ['--no-owner', '--single-transaction', '--dbname', databaseUrl];
  await runProgram('pg_restore', [...restoreOptions, dumpPath]);
  const resources = { ...original, databaseUrl, mediaDirectory };
  restored = { ...resources, ...(await listenWithStandIns(resources)) };

  return async () => {
    await restored.close();
    await dropDatabase();
    await rm(backupDirectory, { recursive: true });
  };
});

async function createRequestsAcrossKeyRotation(service) {
  const accepted = await createClaimedCase(service);
  await accepted.takeAction('accept');
  const { applicant, takeAction } = await createClaimedCase(service);

  expect((await runAdminCommand(service, ['rotate-keys'])).exitCode).toBe(0);
  await service.runDueJobs();

  const { id, version } = await takeAction('unlock', { fields: ['signature'] });
  const changes = { signature: await applicant.uploadFile(id, 'signature') };
  await applicant.call('PATCH /requests/:id', { params: { id }, body: { version, changes } });
  await takeAction('notes', { text: 'Signature replaced' });
  return [accepted.request.id, id];
}

/** Gives each case as a reviewer sees it, with the bytes of its current and earlier files. */
async function readCases(service) {
  const reviewer = await createStaff(service, 'reviewer');
  return Promise.all(
    requestIds.map(async (id) => {
      const { body } = await reviewer.call('GET /review/requests/:id', { params: { id } });
      const { folio, card, person, address, statusEvents, revisions, notes } = body;
      const files = await Promise.all([...body.documents, ...body.earlierDocuments].map(readFile));
      return { data: { folio, card, person, address, statusEvents, revisions, notes }, files };
    }),
  );
}

async function readFile({ url }) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

test('every request opens as it was', async () => {
  const getData = ({ data }) => data;
  expect((await readCases(restored)).map(getData)).toEqual(originalCases.map(getData));
});

test('every file opens as it was', async () => {
  const files = (await readCases(restored)).flatMap(({ files }) => files);
  expect(files).toHaveLength(9);
  expect(files).toEqual(originalCases.flatMap(({ files }) => files));
});

test('the audit chain is intact', async () => {
  expect((await runAdminCommand(restored, ['verify-audit'])).exitCode).toBe(0);
});

test('the restored service takes new requests', async () => {
  const applicant = await createApplicant(restored);
  expect((await applicant.submitRequest()).status).toBe('submitted');
});
