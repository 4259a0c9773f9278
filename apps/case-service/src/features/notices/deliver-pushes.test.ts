import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@voter/rules';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { listNotices } from './notice-store';

const service = useTestService();

async function registerDevice(applicant) {
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  await applicant.call('PATCH /account', { body: { pushToken } });
  return pushToken;
}

/** The notices of submitting and claiming are settled before the device registers. */
async function createCaseWithDevice() {
  const claimed = await createClaimedCase(service);
  await service.runDueJobs();
  const readPushToken = async () => (await claimed.applicant.call('GET /account')).body.pushToken;
  return { ...claimed, readPushToken, pushToken: await registerDevice(claimed.applicant) };
}

async function deliverPushesTo(pushToken) {
  await service.runDueJobs();
  return service.push.messages.filter(({ to }) => to === pushToken);
}

async function runJobsAfter(minutes) {
  service.clock.moveTo(new Date(Date.now() + minutes * MINUTE_MS));
  await service.runDueJobs();
}

async function pushToUninstalledApp() {
  const created = await createCaseWithDevice();
  service.push.unregisterDevice(created.pushToken);
  await created.takeAction('unlock', { fields: ['address.city'] });
  await service.runDueJobs();
  return created;
}

test.each([
  [
    'observations',
    'Observations',
    { observations: [{ target: 'signature', reasonCode: 'unreadable' }] },
  ],
  ['unlock', 'EditRequest', { fields: ['address.city'] }],
  ['accept', 'RequestDetail', {}],
])('the push after %s opens %s', async (action, screen, body) => {
  const { pushToken, takeAction } = await createCaseWithDevice();
  const { id } = await takeAction(action, body);

  const pushes = await deliverPushesTo(pushToken);

  expect(pushes.map(({ data }) => data)).toEqual([{ requestId: id, screen }]);
});

test('a push reads the same for every person', async () => {
  const texts = [];
  for (const note of ['Primera nota', 'Segunda nota']) {
    const { pushToken, takeAction } = await createCaseWithDevice();
    await takeAction('reject', { reasonCode: 'not_eligible', note });
    const [{ to, data, ...content }] = await deliverPushesTo(pushToken);
    texts.push(content);
  }

  expect(texts[0]).toEqual(texts[1]);
});

test('turning notifications off stops even a push that is already in the outbox', async () => {
  const { applicant, pushToken, takeAction } = await createCaseWithDevice();
  await takeAction('accept');
  await applicant.call('PATCH /account', { body: { pushToken: null } });

  expect(await deliverPushesTo(pushToken)).toEqual([]);
});

test('a push outage delays the push and not the e-mail', async () => {
  const { pushToken, takeAction } = await createCaseWithDevice();
  const { id } = await takeAction('accept');
  await service.push.stop();
  await service.runDueJobs().finally(service.push.restart);

  expect((await listNotices(service.database, id)).at(-1)).toMatchObject({
    email: { outcome: 'sent' },
    push: { outcome: 'pending' },
  });
  expect(await deliverPushesTo(pushToken)).toHaveLength(1);
});

test('a DeviceNotRegistered receipt drops the token after fifteen minutes', async () => {
  const { pushToken, readPushToken } = await pushToUninstalledApp();
  await runJobsAfter(10);
  expect(await readPushToken()).toBe(pushToken);

  await runJobsAfter(16);

  expect(await readPushToken()).toBeNull();
});

test('an error receipt marks the push as failed', async () => {
  const { request } = await pushToUninstalledApp();
  await runJobsAfter(16);

  expect((await listNotices(service.database, request.id)).at(-1).push.outcome).toBe('failed');
});

test('a DeviceNotRegistered ticket drops the token at once', async () => {
  const { readPushToken, takeAction } = await pushToUninstalledApp();
  await takeAction('claim');
  await takeAction('accept');
  await service.runDueJobs();

  expect(await readPushToken()).toBeNull();
});

test("the receipt for an old device leaves the new device's token", async () => {
  const { applicant, readPushToken } = await pushToUninstalledApp();
  const newToken = await registerDevice(applicant);
  await runJobsAfter(16);

  expect(await readPushToken()).toBe(newToken);
});

test('a receipt is fetched again after an outage', async () => {
  const { readPushToken } = await pushToUninstalledApp();
  await service.push.stop();
  await runJobsAfter(16).finally(service.push.restart);
  await runJobsAfter(32);

  expect(await readPushToken()).toBeNull();
});
