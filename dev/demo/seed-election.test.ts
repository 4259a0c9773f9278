import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, listOpenModalities, modalities } from '@voter/rules';
import { expect, test } from 'vitest';
import { useTestService } from '../../test/support/service';
import { seedElection } from './seed-election';

const service = useTestService();

function seedAfter(dayCount) {
  service.clock.moveTo(addMilliseconds(service.clock.now(), dayCount * DAY_MS));
  return seedElection(service.collaborators);
}

test('a start on the next day keeps the deadlines', async () => {
  const election = await seedAfter(0);

  expect(await seedAfter(1)).toEqual(election);
});

test('a start after the deadlines opens every window again', async () => {
  await seedAfter(0);

  const election = await seedAfter(400);

  expect(listOpenModalities(election, service.clock.now())).toEqual(modalities);
});

test('another election that is current stays current', async () => {
  const admin = await service.createStaff('admin');
  const params = { id: randomUUID() };
  await admin.call('PUT /admin/elections/:id', { params, body: service.election });
  await admin.call('POST /admin/elections/:id/make-current', { params, body: {} });

  await seedAfter(0);

  expect((await service.call('GET /elections/current')).body.id).toBe(params.id);
});
