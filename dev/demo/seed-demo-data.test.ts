import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { queueNames } from '@voter/contract';
import { modalities, staffRoles, statuses } from '@voter/rules';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createCaller } from '../../test/support/caller';
import { createThrowawayDatabase } from '../database';
import { startStandInService } from '../stand-in-service';
import { planDemoCases } from './cases';
import { seedCases } from './seed-cases';
import { seedDemoData } from './seed-demo-data';
import { seedElection } from './seed-election';
import { issueDemoStaffToken } from './seed-staff';
import { DEMO_STAFF, generateAuthenticatorCode } from './staff';

const plannedCases = planDemoCases(new Date());
const database = await createThrowawayDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'voter-media-'));
const options = { databaseUrl: database.url, mediaDirectory };
let service;
let call;
let cases;

/** Leaves the database as Ctrl-C would, in the middle of one case's history. */
async function seedPartly() {
  const interrupted = await startStandInService(options);
  const [firstCase] = plannedCases;
  const election = await seedElection(interrupted.collaborators);
  await seedCases(interrupted, election, [{ ...firstCase, steps: firstCase.steps.slice(0, 2) }]);
  await interrupted.stop();
}

async function readCase({ requestId }) {
  return (await call('GET /review/requests/:id', { params: { id: requestId } })).body;
}

beforeAll(async () => {
  await seedPartly();
  await seedDemoData(options);
  service = await startStandInService(options);
  call = createCaller(service.url, await issueDemoStaffToken(service.collaborators, 'supervisor'));
  cases = await Promise.all(plannedCases.map(readCase));
}, 900_000);

afterAll(async () => {
  await service?.stop();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

test('an interrupted seeding resumes, and takes each step once', () => {
  expect(cases.map(({ statusEvents }) => statusEvents.length)).toEqual(
    plannedCases.map(({ steps }) => steps.length),
  );
});

test('a later start seeds no case', async () => {
  const onSeedCases = vi.fn();

  await seedDemoData(options, onSeedCases);

  expect(onSeedCases).not.toHaveBeenCalled();
});

test('there are cases in every status after draft', () => {
  expect(new Set(cases.map(({ status }) => status))).toEqual(new Set(statuses.slice(1)));
});

test('there are cases of every modality', () => {
  expect(new Set(cases.map(({ modality }) => modality))).toEqual(new Set(modalities));
});

test('submissions are spread over weeks', () => {
  const days = new Set(cases.map(({ submittedAt }) => submittedAt.slice(0, 10)));

  expect(days.size).toBeGreaterThan(14);
});

test.each(queueNames)('the queue "%s" has a case', async (queue) => {
  const { body } = await call('GET /review/queues');

  expect(body[queue]).toBeGreaterThan(0);
});

test.each(['duplicate_voter', 'reused_document', 'check_digit', 'blurred'])(
  'a new case fails the check %s',
  (code) => {
    const newCases = cases.filter(({ status }) => status === 'submitted');

    expect(newCases.flatMap(({ checks }) => checks.map((check) => check.code))).toContain(code);
  },
);

test('no notice of the seeded history reaches the caught mail', async () => {
  await service.jobRunner.runDueJobs();

  expect(service.mail.messages).toEqual([]);
});

test.each(staffRoles)('the demo %s signs in with the published details', async (role) => {
  const { email, password } = DEMO_STAFF[role];
  const code = generateAuthenticatorCode(DEMO_STAFF[role]);

  const { body } = await createCaller(service.url)('POST /staff/session', {
    body: { email, password, code },
  });

  expect(body.staff).toMatchObject({ role, state: 'active' });
});
