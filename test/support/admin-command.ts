import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { getRequiredSettings } from '../../dev/production-settings';
import type { TestService } from './service';

const ADMIN_PATH = fileURLToPath(new URL('../../apps/case-service/src/admin.ts', import.meta.url));

/** Runs an operator's command in its own process, with the settings of `service`. */
export function runAdminCommand(service: TestService, args: string[], overrides = {}) {
  const env = { ...process.env, ...getRequiredSettings(service), ...overrides };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ADMIN_PATH, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
