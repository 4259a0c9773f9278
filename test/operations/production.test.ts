import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/database';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { findUnusedPort } from '../../dev/ports';
import { getRequiredSettings } from '../../dev/production-settings';
import { spawnService } from '../../dev/spawn-service';
import { POLL_OPTIONS } from '../support/service-process';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
// Of dev/, only the manifest that the lockfile names is copied.
const COPIED_PATHS = [
  ...['.npmrc', 'package.json', 'package-lock.json', 'tsconfig.base.json', 'tsconfig.json'],
  ...['apps', 'packages', 'scripts', 'dev/applicant/package.json'],
];
const BUILD_OUTPUT = /\/apps\/[^/]+\/(dist|\.cache|\.expo)$/;
const BUILD_TIMEOUT_MS = 1_200_000;

let directory, database, mail, url, options, unbuiltFailures, production;

const runProgram = promisify(execFile);
const runNpm = (...npmArguments) => runProgram('npm', npmArguments, options);

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'voter-production-'));
  [database, mail] = await Promise.all([createThrowawayDatabase(), startMailCatcher()]);
  await copyProject();
  // An enclosing `npm run` has put this project's development tools on PATH.
  const PATH = process.env.PATH.split(delimiter)
    .filter((path) => !path.startsWith(PROJECT_DIRECTORY))
    .join(delimiter);

  options = { cwd: directory, env: { ...process.env, PATH } };
  await runNpm('prune', '--omit=dev', '--prefer-offline', '--no-audit');
  unbuiltFailures = await Promise.all(
    ['start', 'admin'].map((script) => runNpm('run', script).catch((error) => error)),
  );
  await runNpm('run', 'build');

  url = `http://127.0.0.1:${await findUnusedPort()}`;
  const settings = getRequiredSettings({
    url,
    mail,
    databaseUrl: database.url,
    mediaDirectory: join(directory, 'media'),
    secretKeys: [{ id: 'first', bytes: randomBytes(32) }],
  });
  options = { cwd: directory, env: { PATH, npm_config_update_notifier: 'false', ...settings } };
  await runNpm('run', 'admin', '--', 'migrate');
  production = spawnService('npm', ['start', '--silent'], options);
  await production.waitUntilStarted();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  production?.child.kill('SIGTERM');
  await production?.exitCode;
  await Promise.all([mail.stop(), database.drop()]);
  await runProgram('rm', ['-rf', directory]);
});

async function copyProject() {
  const filter = (path) => !BUILD_OUTPUT.test(path);
  for (const path of COPIED_PATHS) {
    await cp(join(PROJECT_DIRECTORY, path), join(directory, path), {
      recursive: true,
      verbatimSymlinks: true,
      filter,
    });
  }
  // Node's own `cp` and `rm` are slow with this many files.
  await runProgram('cp', ['-RP', join(PROJECT_DIRECTORY, 'node_modules'), directory]);
}

test('before a build, start and admin say what to run', () => {
  const failure = { code: 1, stderr: expect.stringContaining('Run: npm run build') };
  expect(unbuiltFailures).toMatchObject([failure, failure]);
});

test('the service is ready', async () => {
  expect((await fetch(`${url}/health/ready`)).status).toBe(200);
});

test.each(['/app/', '/back-office/'])('%s is served with a precompressed script', async (path) => {
  const page = await (await fetch(url + path)).text();
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(page)[1];
  const { headers } = await fetch(url + scriptPath, { headers: { 'accept-encoding': 'br' } });
  expect(headers.get('content-type')).toContain('javascript');
  expect(headers.get('content-encoding')).toBe('br');
});

test("the service e-mails an invitation made by the operator's command", async () => {
  await runNpm('run', 'admin', '--', 'invite-admin', 'ana@example.org');
  await expect.poll(() => mail.messages, POLL_OPTIONS).toMatchObject([{ to: 'ana@example.org' }]);
});

test("standard output is JSON, and holds each response's request id", async () => {
  const reqId = (await fetch(`${url}/health/live`)).headers.get('x-request-id');
  await expect
    .poll(() => production.logLines.map((line) => JSON.parse(line)), POLL_OPTIONS)
    .toContainEqual(expect.objectContaining({ reqId, route: '/health/live', status: 200 }));
});

test('SIGTERM to npm stops every process gracefully', async () => {
  production.child.kill('SIGTERM');
  expect(await production.exitCode).toBe(0);
});
