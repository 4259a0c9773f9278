import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { useTestService } from '../support/service';
import { useServiceProcesses } from '../support/service-process';
import { runFullJourney } from './full-journey';

// Each is long enough never to occur in ciphertext by chance.
const FILE_SIGNATURES = [
  Buffer.from('ffd8ffdb0043', 'hex'),
  Buffer.from('89504e470d0a1a0a', 'hex'),
  Buffer.from('%PDF-1.'),
];

const service = useTestService();
const { startInstance } = useServiceProcesses(service);
let instance, secrets;

beforeAll(async () => {
  instance = await startInstance({ PROCESS_COUNT: '1', LOG_LEVEL: 'debug' });
  secrets = await runFullJourney(instance);
  instance.child.kill('SIGTERM');
  await instance.exitCode;
});

/** Gives the value as it is, as hex, and as base64 at each of its three alignments. */
function listEncodings(value) {
  const bytes = Buffer.from(value);
  const base64Forms = [0, 1, 2].map((offset) =>
    bytes.subarray(offset, bytes.length - ((bytes.length - offset) % 3)).toString('base64'),
  );
  return [bytes, bytes.toString('hex'), ...base64Forms.filter((form) => form.length >= 8)];
}

function listLeaks(content: Buffer) {
  const spellings = secrets.flatMap((text) => [
    text,
    text.toLowerCase(),
    text.toUpperCase(),
    encodeURIComponent(text),
  ]);
  return [...new Set(spellings), ...FILE_SIGNATURES].filter((value) =>
    listEncodings(value).some((encoding) => content.includes(encoding)),
  );
}

test.each(['utf8', 'hex', 'base64'])('the search finds a value encoded as %s', (encoding) => {
  const content = Buffer.from(JSON.stringify({ email: secrets[0] })).toString(encoding);
  expect(listLeaks(Buffer.from(content))).toEqual([secrets[0]]);
});

test('the search finds each type of file once it is opened', async () => {
  const reviewer = await service.createStaff();
  const params = await service.database.selectFrom('requests').select('id').executeTakeFirst();
  const { documents } = (await reviewer.call('GET /review/requests/:id', { params })).body;
  const files = await Promise.all(
    documents.map(async ({ url }) => Buffer.from(await (await fetch(url)).arrayBuffer())),
  );
  expect(listLeaks(Buffer.concat(files))).toEqual(expect.arrayContaining(FILE_SIGNATURES));
});

test('a dump of the database holds no personal data or credential', async () => {
  const { stdout } = await promisify(execFile)('pg_dump', [service.databaseUrl]);
  expect(stdout).toContain('request_cancelled');
  expect(listLeaks(Buffer.from(stdout))).toEqual([]);
});

test('the media store holds no personal data or readable file', async () => {
  const entries = await readdir(service.mediaDirectory, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  const files = await Promise.all(paths.map((path) => readFile(path)));
  expect(files).toHaveLength(4);
  expect(listLeaks(Buffer.concat([Buffer.from(paths.join()), ...files]))).toEqual([]);
});

test('the logs hold no personal data or credential', () => {
  const output = [...instance.logLines, ...instance.errorLines].join('\n');
  expect(output).toContain('/card-readings');
  expect(listLeaks(Buffer.from(output))).toEqual([]);
});

test('push messages hold no personal data', () => {
  const contents = service.push.messages.map(({ to, ...content }) => content);
  expect(contents).not.toHaveLength(0);
  expect(listLeaks(Buffer.from(JSON.stringify(contents)))).toEqual([]);
});
