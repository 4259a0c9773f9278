import { DAY_MS } from '@voter/rules';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();
const observations = [{ target: 'signature', reasonCode: 'signature_differs' }];

async function runJobsOnDay(day) {
  service.clock.moveTo(new Date(Date.now() + day * DAY_MS));
  await service.runDueJobs();
}

/** The observation is due on day 10, and its notice is mailed on `mailDay`. */
async function createObservedCase({ mailDay }) {
  const claimed = await createClaimedCase(service);
  const { id } = await claimed.takeAction('observations', { observations });
  await runJobsOnDay(mailDay);
  return { ...claimed, id, readRequest: () => claimed.applicant.readRequest(id) };
}

async function listQueueIds(staff, queue) {
  const { body } = await staff.call('GET /review/queues/:queue', { params: { queue } });
  return body.items.map(({ id }) => id);
}

test('a case stays observed until its deadline', async () => {
  const { readRequest } = await createObservedCase({ mailDay: 0 });
  await runJobsOnDay(9.9);

  expect((await readRequest()).status).toBe('observed');
});

test('an overdue observation that was mailed in time rejects as unanswered', async () => {
  const { readRequest } = await createObservedCase({ mailDay: 5.9 });
  await runJobsOnDay(10.1);

  expect(await readRequest()).toMatchObject({
    status: 'rejected',
    rejection: { reasonCode: 'unanswered' },
  });
});

test('an overdue observation that was mailed late goes to a supervisor', async () => {
  const { id, reviewer, readRequest } = await createObservedCase({ mailDay: 6.1 });
  await runJobsOnDay(10.1);

  expect((await readRequest()).status).toBe('observed');
  expect(await listQueueIds(reviewer, 'supervisor')).toContain(id);
});

test('a supervisor can reject an overdue case', async () => {
  const { takeAction } = await createObservedCase({ mailDay: 10.1 });

  const request = await takeAction(
    'reject',
    { reasonCode: 'unanswered' },
    await service.createStaff('supervisor'),
  );

  expect(request.status).toBe('rejected');
});

test('an extended case waits for the applicant again', async () => {
  const { id, reviewer, takeAction } = await createObservedCase({ mailDay: 10.1 });
  const dueAt = new Date(Date.now() + 20 * DAY_MS).toISOString();

  await takeAction('extend', { dueAt }, await service.createStaff('supervisor'));

  expect(await listQueueIds(reviewer, 'waiting')).toContain(id);
});

test('an unlocked case returns to review when no edit comes', async () => {
  const { reviewer, takeAction } = await createClaimedCase(service);
  const { id } = await takeAction('unlock', { fields: ['address.city'] });

  await runJobsOnDay(1);
  expect(await listQueueIds(reviewer, 'waiting')).toContain(id);
  await runJobsOnDay(10.1);
  expect(await listQueueIds(reviewer, 'new')).toContain(id);
});
