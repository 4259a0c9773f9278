import { expect, test } from 'vitest';
import {
  getProcessCount,
  readEnvironment,
  readStorageSettings,
  toServiceSettings,
} from './settings';

const key = Buffer.alloc(32, 7).toString('base64');
const validVariables = {
  DATABASE_URL: 'postgres://voter:secret@db.example.org/voter',
  PORT: '4000',
  HOST: '0.0.0.0',
  PUBLIC_URL: 'https://registro.example.org',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Registro <registro@example.org>',
  MEDIA_URL: 'file:///var/lib/voter',
  SECRET_KEYS: `first:${key}`,
};

test.each(Object.keys(validVariables))('a missing %s is named', (name) => {
  expect(() => readEnvironment({ ...validVariables, [name]: ' ' })).toThrow(
    `${name} is missing: it must be a`,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.org/voter'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'registro.example.org'],
  ['PUBLIC_URL', 'http://registro.example.org'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.org'],
  ['PUBLIC_URL', 'https://example.org/registro'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', 'Registro'],
  ['MEDIA_URL', '/var/lib/voter'],
  ['MEDIA_URL', 'file://media'],
  ['SECRET_KEYS', key],
  ['SECRET_KEYS', 'first:c2hvcnQ='],
  ['SECRET_KEYS', `first:${key},first:${key}`],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_CONNECTIONS', '1'],
  ['PROCESS_COUNT', '0'],
  ['METRICS_PORT', 'none'],
])('a malformed %s is named: %s', (name, value) => {
  expect(() => readEnvironment({ ...validVariables, [name]: value })).toThrow(
    `${name} is malformed`,
  );
});

test('a message never quotes the value', () => {
  const readSettings = () => readEnvironment({ ...validVariables, SECRET_KEYS: key });
  expect(readSettings).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining(key) }),
  );
});

test.each(['http://localhost:4000', 'http://127.0.0.1:4000', 'http://[::1]:4000'])(
  'loopback needs no HTTPS: %s',
  (url) => {
    expect(readEnvironment({ ...validVariables, PUBLIC_URL: `${url}/` }).PUBLIC_URL).toBe(url);
  },
);

test('lists keep their order and ignore spaces', () => {
  const variables = { SECRET_KEYS: `new:${key}, old:${key},`, TRUSTED_PROXIES: '10.0.0.0/8, ::1' };
  expect(readEnvironment({ ...validVariables, ...variables })).toMatchObject({
    SECRET_KEYS: [{ id: 'new' }, { id: 'old' }],
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test('storage needs only the database and its keys', () => {
  const { DATABASE_URL, SECRET_KEYS } = validVariables;
  expect(readStorageSettings({ DATABASE_URL, SECRET_KEYS }).databaseUrl).toBe(DATABASE_URL);
});

test.each([1, 2, 4, 8, 10])('by default each of %i cores gets a process', (coreCount) => {
  expect(getProcessCount(readEnvironment(validVariables), coreCount)).toBe(coreCount);
});

test.each([1, 3, 4, 7, 16, 192])('%i cores share at most 40 connections', (coreCount) => {
  const environment = readEnvironment(validVariables);
  const { databasePoolSize } = toServiceSettings(environment, coreCount);
  expect(databasePoolSize).toBeGreaterThanOrEqual(3);
  expect((databasePoolSize + 1) * getProcessCount(environment, coreCount)).toBeLessThanOrEqual(40);
});

test('processes share the cores', () => {
  const environment = readEnvironment({ ...validVariables, PROCESS_COUNT: '2' });
  expect(toServiceSettings(environment, 8).coreCount).toBe(4);
});

test('more processes than the connections allow are refused', () => {
  const environment = readEnvironment({ ...validVariables, PROCESS_COUNT: '11' });
  expect(() => getProcessCount(environment)).toThrow('DATABASE_CONNECTIONS must be at least');
});
