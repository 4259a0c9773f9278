import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { StaffRole } from '@voter/rules';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { buildService } from '../../apps/case-service/src/app';
import type { Adapters } from '../../apps/case-service/src/collaborators';
import { makeElectionCurrent } from '../../apps/case-service/src/features/elections/make-election-current';
import { saveElection } from '../../apps/case-service/src/features/elections/save-election';
import { startCardReaderPool } from '../../apps/case-service/src/infra/card-reading/card-reader-pool';
import { createSystemCall } from '../../apps/case-service/src/infra/http/principal';
import { createLogger } from '../../apps/case-service/src/infra/logger';
import { createSmtpMailer } from '../../apps/case-service/src/infra/mail/smtp-mailer';
import { openDirectoryMediaStore } from '../../apps/case-service/src/infra/media/directory-media-store';
import { createExpoPush } from '../../apps/case-service/src/infra/push/expo-push';
import type { ServiceSettings } from '../../apps/case-service/src/infra/settings';
import { migrateStorage } from '../../apps/case-service/src/infra/storage';
import { createThrowawayDatabase } from '../../dev/database';
import { buildDemoElection } from '../../dev/demo/election';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { createMovableClock } from '../../dev/stand-ins/movable-clock';
import { startPushService } from '../../dev/stand-ins/push-service';
import { issueToken } from '../../dev/stand-ins/token-issuer';
import { createApplicantActions } from './applicant';
import { createCaller } from './caller';
import { reservePort } from './free-port';

type Overrides = Partial<Omit<Adapters, 'settings'>> & { settings?: Partial<ServiceSettings> };
type Surroundings = Awaited<ReturnType<typeof startSurroundings>>;
export type TestService = Awaited<ReturnType<typeof startTestService>>;

/** Shares one service among the tests of a file, and puts its clock back after each. */
export function useTestService(overrides: Overrides = {}) {
  const service = {} as TestService;
  beforeAll(async () => void Object.assign(service, await startTestService(overrides)));
  afterEach(() => service.clock.moveTo(null));
  afterAll(() => service.stop?.());
  return service;
}

/**
 * Starts the real service on a free port and a throwaway database, with an open election. Jobs run
 * only on `runDueJobs()`, which keeps tests deterministic, or after `jobRunner.start()`.
 */
export async function startTestService(overrides: Overrides = {}) {
  const surroundings = await startSurroundings();
  const instances = [];

  /** Starts another service on the same database, media store and stand-ins. */
  async function startInstance(instanceOverrides: Overrides = {}) {
    const instance = await listenOnFreePort(surroundings, instanceOverrides);
    instances.push(instance);
    return instance;
  }

  const service = await startInstance(overrides);
  const { collaborators, url } = service;
  const election = await createOpenElection(collaborators);

  /** `hasConsented: false` gives an account as it is just after its first sign-in. */
  async function createApplicant({
    sub = randomUUID(),
    email = `${sub}@example.org`,
    hasConsented = true,
  } = {}) {
    const token = await issueToken(collaborators, { sub, email });
    const call = createCaller(url, token);
    const body = hasConsented ? { consentVersion: election.privacyNotice.version } : {};
    const { body: account } = await call('PATCH /account', { body });
    return {
      accountId: account.id,
      email,
      token,
      call,
      ...createApplicantActions(call, election.id),
    };
  }

  async function createStaff(role: StaffRole = 'reviewer') {
    const sub = randomUUID();
    const token = await issueToken(collaborators, { sub, email: `${sub}@example.org`, role });
    const call = createCaller(url, token);
    const { body: member } = await call('GET /staff/session');
    return { staffId: member.id, name: member.name, email: member.email, token, call };
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.close()));
    await surroundings.stop();
  }

  return {
    ...surroundings,
    ...service,
    election,
    createApplicant,
    createStaff,
    startInstance,
    stop,
  };
}

async function startSurroundings() {
  const throwaway = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'voter-media-'));
  const mail = await startMailCatcher();
  const push = await startPushService();
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const storageSettings = {
    databaseUrl: throwaway.url,
    secretKeys: [{ id: 'test', bytes: randomBytes(32) }],
  };
  await migrateStorage(storageSettings, logger);

  async function stop() {
    await Promise.all([mail.stop(), push.stop(), throwaway.drop()]);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    ...storageSettings,
    clock: createMovableClock(),
    mail,
    push,
    mediaDirectory,
    logger,
    logLines,
    stop,
  };
}

async function listenOnFreePort(surroundings: Surroundings, overrides: Overrides) {
  const { databaseUrl, secretKeys, clock, logger, mail, push, mediaDirectory } = surroundings;
  const { port, release } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const service = await buildService({
    clock,
    logger,
    mailer: createSmtpMailer({ url: mail.url, from: 'registro@example.org', logger }),
    push: createExpoPush({ httpAgent: push.dispatcher, logger }),
    media: await openDirectoryMediaStore(mediaDirectory),
    cardReader: startCardReaderPool({ workerCount: 1, logger }),
    ...overrides,
    settings: {
      databaseUrl,
      databasePoolSize: 5,
      secretKeys,
      publicUrl: url,
      appUrl: `${url}/app`,
      backOfficeUrl: `${url}/back-office`,
      trustedProxies: [],
      allowedOrigins: [],
      ...overrides.settings,
    },
  });
  await service.http.ready();
  await release();
  await service.http.listen({ host: '127.0.0.1', port });
  const { database } = service.collaborators;
  return {
    ...service,
    url,
    database,
    call: createCaller(url),
    runDueJobs: service.jobRunner.runDueJobs,
  };
}

async function createOpenElection(collaborators) {
  const call = createSystemCall(new Date());
  const id = randomUUID();
  await saveElection(collaborators, call, id, buildDemoElection(call.now));
  return makeElectionCurrent(collaborators, call, id);
}
