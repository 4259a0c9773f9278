import { MINUTE_MS } from '@voter/rules';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { copyRequest } from '../../../../../test/support/copy-request';
import { waitForBlockedStatement } from '../../../../../test/support/database-faults';
import { startTestService } from '../../../../../test/support/service';

// Queues are shared by all staff, so each test needs its own database.
let service;
let reviewer;
let queuedIds;

beforeEach(async () => {
  service = await startTestService();
  reviewer = await service.createStaff();
  const { id } = await (await service.createApplicant()).submitRequest();
  queuedIds = [id];
});
afterEach(() => service.stop());

async function fillQueue(totalCount) {
  queuedIds.push(...(await copyRequest(service, queuedIds[0], totalCount - 1)));
}

async function claimNext(staff, idempotencyKey = undefined) {
  return (await staff.call('POST /review/next-case', { body: {}, idempotencyKey })).body.case;
}

test('a queue is paged in order of receipt', async () => {
  await fillQueue(30);
  const params = { queue: 'new' };

  const { body: first } = await reviewer.call('GET /review/queues/:queue', { params });
  const { body: second } = await reviewer.call('GET /review/queues/:queue', {
    params,
    query: { cursor: first.nextCursor },
  });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(queuedIds);
  expect(second.nextCursor).toBeNull();
});

test('the counts follow claims and observations at once', async () => {
  await fillQueue(3);
  await claimNext(reviewer);
  await service.runDueJobs();
  const { takeAction } = await createClaimedCase(service);
  await takeAction('observations', {
    observations: [{ target: 'signature', reasonCode: 'unreadable' }],
  });

  const { body: counts } = await reviewer.call('GET /review/queues');

  expect(counts).toEqual({ new: 2, answered: 0, mine: 1, waiting: 1, supervisor: 0 });
});

test('an answered case goes before an older new one, to any reviewer', async () => {
  const { applicant, takeAction } = await createClaimedCase(service);
  const { id, version } = await takeAction('observations', {
    observations: [{ target: 'address.city', reasonCode: 'data_differs' }],
  });
  await applicant.call('POST /requests/:id/responses', {
    params: { id },
    body: { version, changes: { 'address.city': 'Cicero' } },
  });

  expect((await claimNext(reviewer)).id).toBe(id);
});

test('repeating Next case after a lost reply gives the same case', async () => {
  await fillQueue(2);
  await claimNext(reviewer, 'key');

  expect((await claimNext(reviewer, 'key')).id).toBe(queuedIds[0]);
});

test.each([
  ['idle for 30 minutes', () => service.clock.moveTo(new Date(Date.now() + 30 * MINUTE_MS))],
  [
    'released',
    (admin) =>
      admin.call('POST /review/requests/:id/release', { params: { id: queuedIds[0] }, body: {} }),
  ],
  [
    'of a disabled reviewer',
    (admin) =>
      admin.call('PATCH /admin/staff/:id', {
        params: { id: reviewer.staffId },
        body: { isDisabled: true },
      }),
  ],
])(
  'a claim that is %s returns its case to the front of the queue',
  async (_description, endClaim) => {
    await fillQueue(2);
    const admin = await service.createStaff('admin');
    await claimNext(reviewer);

    await endClaim(admin);

    expect((await claimNext(admin)).id).toBe(queuedIds[0]);
  },
);

test("a reviewer cannot release another's claim", async () => {
  const { id } = await claimNext(await service.createStaff());

  const { body } = await reviewer.call('POST /review/requests/:id/release', {
    params: { id },
    body: {},
  });

  expect(body.code).toBe('claimed_by_other');
});

test(
  'twenty reviewers drain 1,000 cases, and each is decided exactly once',
  { timeout: 600_000 },
  async () => {
    await fillQueue(1000);
    const acceptedIds = [];

    async function drainQueue() {
      const staff = await service.createStaff();
      for (let next = await claimNext(staff); next; next = await claimNext(staff)) {
        const { body } = await staff.call('POST /review/requests/:id/accept', {
          params: { id: next.id },
          body: { version: next.version },
        });
        expect(body.statusEvents.map(({ to }) => to)).toEqual([
          'submitted',
          'in_review',
          'accepted',
        ]);
        acceptedIds.push(body.id);
      }
    }
    await Promise.all(Array.from({ length: 20 }, drainQueue));

    expect(acceptedIds.sort()).toEqual(queuedIds.sort());
  },
);

test('the last case is claimed even while another transaction holds its row', async () => {
  const transaction = await service.database.startTransaction().execute();
  await transaction.selectFrom('requests').select('id').forUpdate().execute();

  const claim = claimNext(reviewer);
  await Promise.race([claim, waitForBlockedStatement(service)]);
  await transaction.commit().execute();

  expect(await claim).toMatchObject({ id: queuedIds[0] });
});

describe('a reserved case', () => {
  async function reserveNext(staff) {
    const { body } = await staff.call('POST /review/reservation', { body: {} });
    return body.documents[0]?.requestId;
  }

  test('goes to its reviewer, even after an older one is free', async () => {
    await fillQueue(2);
    const otherReviewer = await service.createStaff();
    const { id } = await claimNext(otherReviewer);
    await reserveNext(reviewer);
    await otherReviewer.call('POST /review/requests/:id/release', { params: { id }, body: {} });

    expect((await claimNext(reviewer)).id).toBe(queuedIds[1]);
  });

  test('is skipped by other reviewers', async () => {
    await fillQueue(2);
    await reserveNext(reviewer);

    expect((await claimNext(await service.createStaff())).id).toBe(queuedIds[1]);
  });

  test('goes to another reviewer who has no other', async () => {
    await reserveNext(reviewer);

    expect((await claimNext(await service.createStaff())).id).toBe(queuedIds[0]);
  });

  test('is no longer skipped after five minutes', async () => {
    await fillQueue(2);
    await reserveNext(reviewer);
    service.clock.moveTo(new Date(Date.now() + 6 * MINUTE_MS));

    expect((await claimNext(await service.createStaff())).id).toBe(queuedIds[0]);
  });

  test('is no longer preferred by its reviewer after five minutes', async () => {
    await fillQueue(2);
    await reserveNext(await service.createStaff());
    await reserveNext(reviewer);
    service.clock.moveTo(new Date(Date.now() + 6 * MINUTE_MS));

    expect((await claimNext(reviewer)).id).toBe(queuedIds[0]);
  });

  test('cannot be reserved by another reviewer', async () => {
    await reserveNext(reviewer);

    expect(await reserveNext(await service.createStaff())).toBeUndefined();
  });

  test('stays submitted and in its queue', async () => {
    const id = await reserveNext(reviewer);

    const { body } = await reviewer.call('GET /review/queues/:queue', { params: { queue: 'new' } });

    expect(body.items).toMatchObject([{ id, status: 'submitted', holderName: null }]);
  });

  test('has an audit entry', async () => {
    const requestId = await reserveNext(reviewer);
    const supervisor = await service.createStaff('supervisor');

    const { body } = await supervisor.call('GET /review/audit', { query: { requestId } });

    expect(body.items[0]).toMatchObject({ action: 'case_reserved', actorId: reviewer.staffId });
  });
});
