import { expect, test } from 'vitest';
import { reduceAttachments } from './attachment-reducer';

const slot = { requestId: 'r1', kind: 'signature' };
const uploaded = { state: 'uploaded', mediaId: 'm1', warnings: [] };

const attachFile = (id, fileSlot = slot) => ({
  type: 'attached',
  file: { ...fileSlot, id, uploadKey: id, format: 'png', byteCount: 1 },
});
const finishUpload = (uploadKey) => ({ type: 'finished', uploadKey, outcome: uploaded });
const failUpload = (uploadKey, code) => ({
  type: 'finished',
  uploadKey,
  outcome: { state: 'failed', code },
});
const applyEvents = (...events) => events.reduce(reduceAttachments, []);

test('an attached file waits for its upload', () => {
  expect(applyEvents(attachFile('a'))).toMatchObject([{ id: 'a', state: 'waiting' }]);
});

test("the service's answer marks a file as uploaded", () => {
  expect(applyEvents(attachFile('a'), finishUpload('a'))).toMatchObject([uploaded]);
});

test('a late answer for a replaced file is dropped', () => {
  const attachments = applyEvents(attachFile('a'), attachFile('b'), finishUpload('a'));
  expect(attachments).toMatchObject([{ id: 'b', state: 'waiting' }]);
});

test('a late answer does not bring back a deleted file', () => {
  expect(applyEvents(attachFile('a'), { type: 'removed', slot }, finishUpload('a'))).toEqual([]);
});

test('a late failure does not undo an upload', () => {
  const attachments = applyEvents(attachFile('a'), finishUpload('a'), failUpload('a', 'timeout'));
  expect(attachments).toMatchObject([uploaded]);
});

test('the same kind of slot in two requests holds two files', () => {
  expect(applyEvents(attachFile('a'), attachFile('b', { ...slot, requestId: 'r2' }))).toHaveLength(
    2,
  );
});

test('a retried file keeps its idempotency key and joins the end of the queue', () => {
  const attachments = applyEvents(
    attachFile('a'),
    attachFile('b', { ...slot, kind: 'address_proof' }),
    failUpload('a', 'timeout'),
    { type: 'retried', slot },
  );
  expect(attachments).toMatchObject([{ id: 'b' }, { uploadKey: 'a', state: 'waiting' }]);
});

test.each([
  ['network', 'waiting'],
  ['busy', 'waiting'],
  ['unauthenticated', 'waiting'],
  ['password_protected', 'failed'],
  ['file_missing', 'failed'],
])('on reconnection, a file that failed with %s is %s', (code, state) => {
  const attachments = applyEvents(attachFile('a'), failUpload('a', code), { type: 'resumed' });
  expect(attachments).toMatchObject([{ state }]);
});

test('a file that the service lost is sent again under a new key', () => {
  const mediaLost = { type: 'media_lost', uploadKey: 'a', newUploadKey: 'a2' };
  const [attachment] = applyEvents(attachFile('a'), finishUpload('a'), mediaLost);
  expect(attachment).toEqual({ ...attachFile('a').file, uploadKey: 'a2', state: 'waiting' });
});
