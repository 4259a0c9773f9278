import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { useTestService } from '../support/service';
import { sendUpload } from '../support/upload';

const siteDirectory = await mkdtemp(join(tmpdir(), 'voter-site-'));
await writeFile(join(siteDirectory, 'index.html'), '<!doctype html>');
afterAll(() => rm(siteDirectory, { recursive: true }));

const service = useTestService({
  settings: { appDirectory: siteDirectory, backOfficeDirectory: siteDirectory },
});

async function expectStrictHeaders(path) {
  const { headers } = await fetch(new URL(path, service.url), { redirect: 'manual' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': expect.stringMatching(/^no-(store|cache)$/),
    'cross-origin-opener-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining(["base-uri 'none'", "frame-ancestors 'none'", "object-src 'none'"]),
  );
}

test.each([
  '/',
  '/app/',
  '/app/requests/1',
  '/app/missing.js',
  '/back-office/',
  '/elections/current',
  '/openapi.json',
  '/health/ready',
  '/account',
  '/missing',
  '/%zz',
  '/auth/.well-known/openid-configuration',
  '/auth/authorize',
  '/auth/sign-in/voter-web/es/expired',
])('%s has strict headers', expectStrictHeaders);

test('a file has strict headers', async () => {
  await expectStrictHeaders((await sendUpload(await service.createApplicant())).body.url);
});
