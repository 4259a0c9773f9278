import { execFile } from 'node:child_process';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { SecretKey } from '../../apps/case-service/src/infra/sealing/keyring';
import type { TestService } from './service';

const ADMIN_PATH = fileURLToPath(new URL('../../apps/case-service/src/admin.ts', import.meta.url));

export function formatSecretKeys(secretKeys: SecretKey[]) {
  return secretKeys.map(({ id, bytes }) => `${id}:${bytes.toString('base64')}`).join(',');
}

/** Runs an operator's command in its own process, with the settings of `service`. */
export function runAdminCommand(service: TestService, args: string[], overrides = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: service.databaseUrl,
    SECRET_KEYS: formatSecretKeys(service.secretKeys),
    HOST: '127.0.0.1',
    PORT: new URL(service.url).port,
    PUBLIC_URL: service.url,
    SMTP_URL: service.mail.url,
    MAIL_FROM: 'registro@example.org',
    MEDIA_URL: pathToFileURL(service.mediaDirectory).href,
    ...overrides,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ADMIN_PATH, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
