import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

const readTrail = async (supervisor, query) =>
  (await supervisor.call('GET /review/audit', { query })).body;

test("a case's trail lists its changes, newest first", async () => {
  const applicant = await service.createApplicant();
  const { id, folio } = await applicant.submitRequest();
  await applicant.call('POST /requests/:id/cancel', { params: { id }, body: { reason: 'other' } });
  await applicant.submitRequest();

  const { items } = await readTrail(await service.createStaff('supervisor'), { requestId: id });

  const byApplicant = { actorType: 'applicant', actorId: applicant.accountId, actorName: null };
  expect(items.slice(0, 2)).toMatchObject([
    { action: 'request_cancelled', folio, ...byApplicant },
    { action: 'request_submitted', folio, ...byApplicant },
  ]);
});

test("reading the trail is recorded under the reader's name", async () => {
  const supervisor = await service.createStaff('supervisor');
  await readTrail(supervisor, {});
  expect(await readTrail(supervisor, { actorId: supervisor.staffId })).toMatchObject({
    items: [{ action: 'audit_read', actorName: supervisor.name }],
    nextCursor: null,
  });
});

test('pages neither skip nor repeat an entry', async () => {
  const supervisor = await service.createStaff('supervisor');
  const query = { actorId: supervisor.staffId };
  for (let count = 0; count < 52; count++) await readTrail(supervisor, query);

  const first = await readTrail(supervisor, query);
  const second = await readTrail(supervisor, { ...query, cursor: first.nextCursor });

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([52, 52, null]);
});
