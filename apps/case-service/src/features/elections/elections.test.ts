import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();
let admin;

function saveElection(changes, id = service.election.id) {
  return admin.call('PUT /admin/elections/:id', {
    params: { id },
    body: { ...service.election, ...changes },
  });
}

const makeCurrent = (id) =>
  admin.call('POST /admin/elections/:id/make-current', { params: { id } });
const readCurrentElection = async (instance = service) =>
  (await instance.call('GET /elections/current')).body;

beforeEach(async () => {
  admin ??= await service.createStaff('admin');
  await saveElection({});
  await makeCurrent(service.election.id);
});

test("the current election is public and carries the service's time", async () => {
  service.clock.moveTo(new Date('2040-05-06T00:00:00Z'));
  const { isCurrent, ...election } = service.election;
  expect(await readCurrentElection()).toEqual({
    ...election,
    serverTime: expect.stringMatching(/^2040-05-06/),
  });
});

test('a new election is listed first and is not current', async () => {
  const id = randomUUID();
  await saveElection({}, id);
  expect((await admin.call('GET /review/elections')).body[0]).toMatchObject({
    id,
    isCurrent: false,
  });
});

test("the minimum validity year is the election's by default", async () => {
  const { body } = await saveElection({
    electionDate: '2041-06-02',
    retentionDate: '2042-06-02',
    minValidityYear: undefined,
  });
  expect(body.minValidityYear).toBe(2041);
});

test.each([
  [{ timeZone: 'America/Nowhere' }, { path: 'timeZone', code: 'invalid_choice' }],
  [{ retentionDate: '2001-01-01' }, { path: 'retentionDate', code: 'before_election' }],
  [{ authority: undefined }, { path: 'authority', code: 'required' }],
])('an invalid definition names its fault: %j', async (changes, error) => {
  expect((await saveElection(changes)).body.errors).toEqual([error]);
});

test('a moved deadline binds the next submission', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();
  const { windows } = service.election;
  const closedWindow = { ...windows.abroad_postal, closesAt: new Date().toISOString() };

  await saveElection({ windows: { ...windows, abroad_postal: closedWindow } });

  expect((await applicant.call('POST /requests', { body })).body.code).toBe('registration_closed');
});

test('a new privacy notice needs new consent', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();
  await saveElection({ privacyNotice: { ...service.election.privacyNotice, version: 'next' } });
  expect((await applicant.call('POST /requests', { body })).body.code).toBe('consent_required');
});

test('an election that is no longer current takes no submissions', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission();
  await makeCurrent((await saveElection({}, randomUUID())).body.id);
  expect((await applicant.call('POST /requests', { body })).body.code).toBe('registration_closed');
});

test('another instance follows a change', async () => {
  const other = await service.startInstance();
  await readCurrentElection(other);
  await saveElection({ name: 'Renamed' });
  await expect
    .poll(() => readCurrentElection(other), { timeout: 60_000 })
    .toHaveProperty('name', 'Renamed');
});

test('simultaneous choices leave one current election', async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  await Promise.all(ids.map((id) => saveElection({}, id)));

  const responses = await Promise.all(ids.map(makeCurrent));

  const { body: elections } = await admin.call('GET /review/elections');
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(elections.filter(({ isCurrent }) => isCurrent)).toHaveLength(1);
});

test('choosing an unknown election keeps the current one', async () => {
  expect((await makeCurrent(randomUUID())).status).toBe(404);
  expect((await saveElection({})).body.isCurrent).toBe(true);
});
