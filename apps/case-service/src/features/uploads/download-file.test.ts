import { HOUR_MS } from '@voter/rules';
import { beforeAll, expect, test, vi } from 'vitest';
import { createPdf } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';
import { runWithoutMediaStore, sendUpload } from '../../../../../test/support/upload';
import { signMediaUrl } from './media-url';

const service = useTestService();
let applicant, upload;
beforeAll(async () => {
  applicant = await service.createApplicant();
  upload = (await sendUpload(applicant)).body;
});

test('an image can be embedded from another origin, and is never cached or sniffed', async () => {
  expect(Object.fromEntries((await fetch(upload.url)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('a PDF is served as an attachment', async () => {
  const { body } = await sendUpload(applicant, { file: createPdf() });
  expect((await fetch(body.url)).headers.get('content-disposition')).toMatch(/^attachment;/);
});

test.each([
  ['no query', (url) => url.split('?')[0]],
  ['a later expiry', (url) => url.replace('expires=', 'expires=9')],
  ['a shortened signature', (url) => url.slice(0, -1)],
  ['another last character', (url) => `${url.slice(0, -1)}_`],
])('a URL with %s is refused', async (_change, alterUrl) => {
  expect((await fetch(alterUrl(upload.url))).status).toBe(403);
});

test("one file's signature does not open another", async () => {
  const { body: other } = await sendUpload(applicant);
  expect((await fetch(upload.url.replace(upload.mediaId, other.mediaId))).status).toBe(403);
});

test('an expired URL is refused', async () => {
  vi.setSystemTime(Date.now() - HOUR_MS);
  const url = signMediaUrl(service.collaborators, upload.mediaId);
  vi.useRealTimers();
  expect((await fetch(url)).status).toBe(403);
});

test("a URL's lifetime does not follow the service's clock", async () => {
  service.clock.moveTo(new Date(Date.now() + HOUR_MS));
  expect((await fetch(upload.url)).status).toBe(200);
});

test('an outage of the media store answers busy, not a missing file', async () => {
  expect((await runWithoutMediaStore(service, () => fetch(upload.url))).status).toBe(503);
});
