import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@voter/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPageImage, createPdf, createSolidImage } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';
import { runWithoutMediaStore, sendUpload } from '../../../../../test/support/upload';
import { MAX_UPLOADS_PER_ACCOUNT } from './upload-file';

const service = useTestService();
let applicant;
beforeEach(async () => {
  applicant = await service.createApplicant();
});

async function createPaddedPdf(byteCount) {
  return Buffer.concat([await createPdf()], byteCount);
}

test('an upload gives a URL that serves the file without a token', async () => {
  const file = await createPdf();
  const { status, body } = await sendUpload(applicant, { file });
  expect(status).toBe(201);
  expect(body).toMatchObject({ format: 'pdf', bytes: file.length, warnings: [] });
  expect(Buffer.from(await (await fetch(body.url)).arrayBuffer())).toEqual(file);
});

test('the file may come first, and its name and declared type are ignored', async () => {
  const body = new FormData();
  const png = await createPageImage().png().toBuffer();
  body.set('file', new Blob([png], { type: 'application/pdf' }), '../año.exe');
  body.set('kind', 'signature');
  body.set('requestId', randomUUID().toUpperCase());
  expect((await applicant.call('POST /uploads', { body })).body.format).toBe('png');
});

test('a doubtful photo is accepted with its warning', async () => {
  const file = createSolidImage(300, 100, 'white').png().toBuffer();
  const response = await sendUpload(applicant, { kind: 'signature', file });
  expect(response).toMatchObject({ status: 201, body: { warnings: ['blank'] } });
});

test('the media store holds no plaintext', async () => {
  const { body } = await sendUpload(applicant, { file: createPdf() });
  const stored = await service.collaborators.media.readFile(body.mediaId);
  expect(stored.includes('%PDF-')).toBe(false);
});

test('a file of exactly the size limit is accepted', async () => {
  const { body } = await sendUpload(applicant, { file: createPaddedPdf(MAX_FILE_BYTES) });
  expect(body.bytes).toBe(MAX_FILE_BYTES);
});

test.each([
  ['file_too_large', 'too_large', () => createPaddedPdf(MAX_FILE_BYTES + 1)],
  ['file_too_large', 'too_large', () => createPaddedPdf(2 * MAX_FILE_BYTES)],
  ['unreadable_file', 'empty', () => Buffer.alloc(0)],
  ['unreadable_file', 'truncated', () => createPaddedPdf(500)],
  ['unsupported_file_type', 'unsupported_type', () => Buffer.from('<svg></svg>')],
  ['password_protected', 'password_protected', () => createPdf({ userPassword: 'secret' })],
])('a refusal with %s names the cause %s', async (code, cause, createFile) => {
  const { body } = await sendUpload(applicant, { file: createFile() });
  expect(body).toMatchObject({ code, errors: [{ path: 'file', code: cause }] });
});

test('uploading needs consent', async () => {
  const newcomer = await service.createApplicant({ hasConsented: false });
  expect((await sendUpload(newcomer)).body.code).toBe('consent_required');
});

test("nobody can upload into another account's request", async () => {
  const { id } = await (await service.createApplicant()).submitRequest();
  expect((await sendUpload(applicant, { requestId: id })).body.code).toBe('not_found');
});

test("nobody can upload into another account's draft", async () => {
  const requestId = randomUUID();
  await (await service.createApplicant()).uploadFile(requestId, 'signature');
  expect((await sendUpload(applicant, { requestId })).body.code).toBe('not_found');
});

test('a cancelled request takes no more files', async () => {
  const { id } = await applicant.submitRequest();
  await applicant.call('POST /requests/:id/cancel', { params: { id }, body: { reason: 'other' } });
  expect((await sendUpload(applicant, { requestId: id })).body.code).toBe('wrong_status');
});

test("simultaneous uploads cannot exceed the account's limit", async () => {
  const file = await createPageImage(16, 16).png().toBuffer();
  for (let count = 0; count < MAX_UPLOADS_PER_ACCOUNT - 1; count++) {
    await sendUpload(applicant, { file });
  }
  const responses = await Promise.all([1, 2, 3].map(() => sendUpload(applicant, { file })));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 429, 429]);
});

describe('with an idempotency key', () => {
  const createParts = () => ({ requestId: randomUUID(), idempotencyKey: randomUUID() });

  test('simultaneous repeats make one upload', async () => {
    const parts = createParts();
    const responses = await Promise.all([1, 2, 3, 4].map(() => sendUpload(applicant, parts)));
    expect([...new Set(responses.map(({ body }) => body.mediaId))]).toEqual([expect.any(String)]);
  });

  test('another file under the same key is another upload', async () => {
    const parts = createParts();
    await sendUpload(applicant, parts);
    const file = createPageImage().png().toBuffer();
    expect((await sendUpload(applicant, { ...parts, file })).body.format).toBe('png');
  });

  test('an outage of the media store answers busy, and the retry succeeds', async () => {
    const parts = createParts();
    const refused = await runWithoutMediaStore(service, () => sendUpload(applicant, parts));
    expect(refused.body.code).toBe('busy');
    const { body } = await sendUpload(applicant, parts);
    expect((await fetch(body.url)).status).toBe(200);
  });
});
