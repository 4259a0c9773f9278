import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@voter/rules';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createPageImage } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';
import { sendUpload } from '../../../../../test/support/upload';
import { UPLOAD_BUDGET_BYTES } from './upload-routes';

const service = useTestService();
let applicant;
beforeEach(async () => {
  applicant = await service.createApplicant();
});

const FORM_END = '\r\n--boundary--';
const formatPartHeader = (name) =>
  `--boundary\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`;
const formatField = (name, value) => `${formatPartHeader(name)}${value}\r\n`;
const formatFields = () =>
  formatField('requestId', randomUUID()) + formatField('kind', 'signature');
const formatFormStart = () => formatFields() + formatPartHeader('file');

/** Opens an upload whose body the test writes. `answer` resolves to the response's JSON. */
function openUpload(headers = {}) {
  const request = sendRequest(`${service.url}/uploads`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${applicant.token}`,
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  const answer = once(request, 'response').then(([response]) => json(response), String);
  onTestFinished(() => void request.on('error', () => undefined).destroy());
  return { request, answer };
}

function sendBody(chunks, headers) {
  const { request, answer } = openUpload(headers);
  request.end(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))));
  return answer;
}

test('a file part needs no file name', async () => {
  const png = await createPageImage().png().toBuffer();
  expect(await sendBody([formatFormStart(), png, FORM_END])).toMatchObject({ format: 'png' });
});

test('a missing file is named', async () => {
  const { errors } = await sendBody([formatFields(), '--boundary--']);
  expect(errors).toEqual([{ path: 'file', code: 'required' }]);
});

test('each invalid field is named', async () => {
  const { body } = await sendUpload(applicant, { requestId: 'r-81', kind: 'selfie' });
  expect(body.errors.map(({ path }) => path)).toEqual(['requestId', 'kind']);
});

test('a second file is refused', async () => {
  const file = formatField('file', 'content');
  const { errors } = await sendBody([formatFields(), file, file, '--boundary--']);
  expect(errors).toEqual([{ path: 'file', code: 'too_many_files' }]);
});

test('a form that ends early, at any byte, is malformed', async () => {
  const form = `${formatFormStart()}content${FORM_END}`;
  for (let length = 0; length < form.length; length++) {
    const { code } = await sendBody([form.slice(0, length)]);
    expect({ length, code }).toEqual({ length, code: 'malformed_request' });
  }
});

test('a form with any one byte missing is refused', async () => {
  const form = `${formatFormStart()}content${FORM_END}`;
  for (let index = 0; index < form.length; index++) {
    const { status } = await sendBody([form.slice(0, index), form.slice(index + 1)]);
    expect({ index, status }).toEqual({ index, status: expect.toBeOneOf([400, 415, 422]) });
  }
});

test.each([
  ['multipart/form-data', 'malformed_request'],
  ['application/json', 'unsupported_media_type'],
])('a body declared as %s answers %s', async (contentType, code) => {
  expect(await sendBody(['{}'], { 'content-type': contentType })).toMatchObject({ code });
});

test('a body declared too large is refused before it is sent', async () => {
  const { request, answer } = openUpload({ 'content-length': 100 * MAX_FILE_BYTES });
  request.write(formatFormStart());
  expect(await answer).toMatchObject({ code: 'file_too_large' });
});

test('slow senders of large files do not hold up another upload', async () => {
  for (let count = 0; count < 40; count++) {
    openUpload({ 'content-length': MAX_FILE_BYTES }).request.write(formatFormStart());
  }
  expect((await sendUpload(applicant)).status).toBe(201);
});

test('memory over the budget answers busy, and abandoned uploads give theirs back', async () => {
  const content = Buffer.alloc(MAX_FILE_BYTES);
  const uploads = Array.from({ length: UPLOAD_BUDGET_BYTES / MAX_FILE_BYTES + 1 }, () => {
    const upload = openUpload();
    upload.request.write(formatFormStart());
    upload.request.write(content);
    return upload;
  });
  expect(await Promise.race(uploads.map(({ answer }) => answer))).toMatchObject({ code: 'busy' });

  for (const { request } of uploads) request.on('error', () => undefined).destroy();
  const findRefusalCode = async () => (await sendUpload(applicant, { file: content })).body.code;
  await expect.poll(findRefusalCode, { timeout: 20_000 }).toBe('unsupported_file_type');
});
