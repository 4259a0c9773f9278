import { DAY_MS } from '@voter/rules';
import { beforeAll, expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

// At 03:00 UTC it is still the previous day in Mexico City.
const submittedAt = new Date().setUTCHours(3, 0, 0, 0);
const moveToDay = (day) => service.clock.moveTo(new Date(submittedAt + day * DAY_MS));

beforeAll(async () => {
  moveToDay(0);
  const accepted = await createClaimedCase(service);
  const observed = await createClaimedCase(service);
  await createClaimedCase(service, { modality: 'early_domestic' });
  moveToDay(2);
  await accepted.takeAction('accept');
  await observed.takeAction('observations', {
    observations: [{ target: 'address_proof', reasonCode: 'too_old' }],
  });
});

async function readDashboard() {
  moveToDay(4);
  const reviewer = await service.createStaff();
  return (
    await reviewer.call('GET /review/elections/:id/dashboard', {
      params: { id: service.election.id },
    })
  ).body;
}

test('requests are counted by status, modality, country and reason', async () => {
  expect(await readDashboard()).toMatchObject({
    total: 3,
    byStatus: [
      { status: 'accepted', count: 1 },
      { status: 'in_review', count: 1 },
      { status: 'observed', count: 1 },
    ],
    byModality: [
      { modality: 'abroad_postal', count: 2 },
      { modality: 'early_domestic', count: 1 },
    ],
    byCountry: [
      { country: 'US', count: 2 },
      { country: 'MX', count: 1 },
    ],
    byReason: [{ reasonCode: 'too_old', count: 1 }],
  });
});

test("days follow the election's time zone", async () => {
  const date = new Date(submittedAt - DAY_MS).toISOString().slice(0, 10);

  expect((await readDashboard()).byDay).toEqual([{ date, count: 3 }]);
});

test('the backlog holds the undecided cases by age', async () => {
  const { backlog } = await readDashboard();

  expect(backlog).toMatchObject({
    count: 2,
    oldestSubmittedAt: new Date(submittedAt).toISOString(),
  });
  expect(backlog.byAge).toContainEqual({ minDays: 3, count: 2 });
});

test('time to decision runs from submission', async () => {
  const { timeToDecision } = await readDashboard();

  expect(timeToDecision.meanHours).toBeCloseTo(48, 0);
  expect(timeToDecision.byDuration).toContainEqual({ minDays: 1, count: 1 });
});

test('merging the tallies changes no figure', async () => {
  const before = await readDashboard();
  await service.runDueJobs();

  expect(await service.database.selectFrom('tally_deltas').selectAll().execute()).toEqual([]);
  expect(await readDashboard()).toEqual({ ...before, computedAt: expect.any(String) });
});
