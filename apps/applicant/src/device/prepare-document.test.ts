import { fail, succeed } from '@voter/client';
import { MAX_FILE_BYTES } from '@voter/rules';
import { expect, test } from 'vitest';
import { createPageImage } from '../../../../test/support/files';
import { prepareDocument } from './prepare-document';

const jpeg = await createPageImage().jpeg().toBuffer();
const convertedFile = { bytes: jpeg, format: 'jpeg' };
const convertImage = async () => convertedFile;
const refuseImage = async () => null;
const padFile = (start, byteCount) => Buffer.concat([Buffer.from(start)], byteCount);

test('a PDF of exactly 10 MB is kept as it is', async () => {
  const pdf = padFile('%PDF-1.7', MAX_FILE_BYTES);
  const { value } = await prepareDocument(pdf, refuseImage);
  expect(value.bytes).toBe(pdf);
});

test("a photo's size is judged after compression", async () => {
  const result = await prepareDocument(padFile(jpeg, MAX_FILE_BYTES + 1), convertImage);
  expect(result).toEqual(succeed(convertedFile));
});

test('any other format that the device decodes is converted', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic');
  expect(await prepareDocument(heic, convertImage)).toEqual(succeed(convertedFile));
});

test.each([
  ['empty_file', Buffer.alloc(0)],
  ['incomplete_file', jpeg.subarray(0, jpeg.length / 2)],
  ['unreadable_file', jpeg],
  ['unsupported_file_type', Buffer.from('plain text')],
  ['file_too_large', padFile('%PDF-1.7', MAX_FILE_BYTES + 1)],
])('a refusal names its cause: %s', async (code, bytes) => {
  expect(await prepareDocument(bytes, refuseImage)).toEqual(fail(code));
});
