import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { findUnusedPort } from '../../dev/ports';
import { getRequiredSettings } from '../../dev/production-settings';
import { spawnService } from '../../dev/spawn-service';
import { bundleService, SERVICE_DIRECTORY } from '../../scripts/bundle-service';
import type { TestService } from './service';

export const POLL_OPTIONS = { timeout: 110_000, interval: 100 };

/**
 * Bundles the service for the tests of a file. Each instance runs that bundle on the database,
 * media store and stand-ins of `service`, and can be passed wherever `service` can.
 */
export function useServiceProcesses(service: TestService) {
  const bundleDirectory = join(SERVICE_DIRECTORY, '.cache', randomUUID());
  const instances = [];
  beforeAll(() => bundleService(bundleDirectory));
  afterAll(async () => {
    await killInstances();
    await rm(bundleDirectory, { recursive: true, force: true });
  });

  async function spawnInstance(overrides = {}) {
    const url = `http://127.0.0.1:${await findUnusedPort()}`;
    const env = {
      ...getRequiredSettings({ ...service, url }),
      PROCESS_COUNT: '2',
      DATABASE_CONNECTIONS: '8',
      EXPO_BASE_URL: service.push.url,
      ...overrides,
    };
    const instance = {
      ...spawnService(process.execPath, [join(bundleDirectory, 'main.js')], { env }),
      url,
      mail: service.mail,
      election: service.election,
      collaborators: { ...service.collaborators, settings: { publicUrl: env.PUBLIC_URL } },
    };
    instances.push(instance);
    return instance;
  }

  async function startInstance(overrides = {}) {
    const instance = await spawnInstance(overrides);
    await instance.waitUntilStarted();
    return instance;
  }

  async function killInstances() {
    for (const { child } of instances) child.kill('SIGKILL');
    await Promise.all(instances.splice(0).map(({ exitCode }) => exitCode));
  }

  return { spawnInstance, startInstance, killInstances };
}
