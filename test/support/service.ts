import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { StaffRole } from '@voter/rules';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { createLogger } from '../../apps/case-service/src/infra/logger';
import { createThrowawayDatabase } from '../../dev/database';
import { seedElection } from '../../dev/demo/seed-election';
import { listenWithStandIns, type InstanceOptions } from '../../dev/listen-with-stand-ins';
import { startStandInService } from '../../dev/stand-in-service';
import { createApplicant } from './applicant';
import { createCaller } from './caller';
import { createStaff } from './staff-member';

export type TestService = Awaited<ReturnType<typeof startTestService>>;

/** Shares one service among the tests of a file, and puts its clock back after each. */
export function useTestService(options: InstanceOptions = {}) {
  const service = {} as TestService;
  beforeAll(async () => void Object.assign(service, await startTestService(options)));
  afterEach(() => service.clock.moveTo(null));
  afterAll(() => service.stop?.());
  return service;
}

/**
 * Starts the real service on a free port and a throwaway database, with an open election. Jobs run
 * only on `runDueJobs()`, which keeps tests deterministic, or after `jobRunner.start()`.
 */
export async function startTestService(options: InstanceOptions = {}) {
  const { url: databaseUrl, drop: dropDatabase } = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'voter-media-'));
  const { logger, logLines } = createRecordingLogger();
  const first = await startStandInService({ databaseUrl, mediaDirectory, logger, ...options });
  const { collaborators } = first;
  await seedElection(collaborators);

  const service = {
    ...addShortcuts(first),
    databaseUrl,
    mediaDirectory,
    logger,
    logLines,
    secretKeys: collaborators.settings.secretKeys,
    election: await collaborators.elections.findCurrentElection(),
  };
  const otherInstances = [];

  return {
    ...service,
    createApplicant: (applicantOptions = {}) => createApplicant(service, applicantOptions),
    createStaff: (role?: StaffRole) => createStaff(service, role),
    /** Starts another service on the same database, media store and stand-ins. */
    async startInstance(instanceOptions: InstanceOptions = {}) {
      const instance = await listenWithStandIns(service, instanceOptions);
      otherInstances.push(instance);
      return addShortcuts(instance);
    },
    async stop() {
      await Promise.all(otherInstances.map((instance) => instance.close()));
      await first.stop();
      await dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

function addShortcuts(instance) {
  return {
    ...instance,
    call: createCaller(instance.url),
    database: instance.collaborators.database,
    runDueJobs: instance.jobRunner.runDueJobs,
  };
}

/** With `TEST_LOG=1` in the environment, it also prints each line. */
function createRecordingLogger() {
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  return { logger, logLines };
}
