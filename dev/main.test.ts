import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { getDatabaseUrl } from './database';

test('npm run dev exits with advice and no stack trace when the login is refused', () => {
  const url = Object.assign(new URL(getDatabaseUrl()), { username: 'missing_role' });

  const { status, stderr } = spawnSync('npm', ['run', '--silent', 'dev'], {
    env: { ...process.env, DATABASE_URL: url.href },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('Set DATABASE_URL');
  expect(stderr).not.toMatch(/^\s+at /m);
});
