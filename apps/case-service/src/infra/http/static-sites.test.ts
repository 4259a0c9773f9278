import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const directory = await mkdtemp(join(tmpdir(), 'voter-site-'));
await mkdir(join(directory, 'assets'));
await writeFile(join(directory, 'index.html'), 'page');
await writeFile(join(directory, 'sw.js'), 'worker');
await writeFile(join(directory, 'assets/main-1a2b.js'), 'script');
await writeFile(join(directory, 'assets/main-1a2b.js.br'), brotliCompressSync('script'));
afterAll(() => rm(directory, { recursive: true }));

const service = useTestService({
  settings: { appDirectory: directory, backOfficeDirectory: directory },
});

const fetchPath = (path) =>
  fetch(`${service.url}${path}`, { headers: { 'accept-encoding': 'br, gzip' } });

test.each([
  '/',
  '/app',
  '/app/',
  '/app/requests/1/edit',
  '/app/sign-in?iss=a.b',
  '/back-office/queues',
])('%s gives the page', async (path) => {
  const response = await fetchPath(path);
  expect([response.status, await response.text()]).toEqual([200, 'page']);
});

test('a missing file is not found', async () => {
  expect((await fetchPath('/app/assets/main-0000.js')).status).toBe(404);
});

test.each([
  ['/app/', 'no-cache'],
  ['/app/settings', 'no-cache'],
  ['/app/sw.js', 'no-cache'],
  ['/app/assets/main-1a2b.js', 'max-age=31536000, immutable'],
])('%s is cached as %s', async (path, cacheControl) => {
  expect((await fetchPath(path)).headers.get('cache-control')).toBe(cacheControl);
});

test('a precompressed file is served as it is', async () => {
  const response = await fetchPath('/app/assets/main-1a2b.js');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'br',
    vary: 'accept-encoding',
  });
  expect(await response.text()).toBe('script');
});

test('a page may load from its own origin only', async () => {
  expect((await fetchPath('/app/settings')).headers.get('content-security-policy')).toContain(
    "default-src 'self';",
  );
});
