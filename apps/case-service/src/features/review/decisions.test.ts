import { DAY_MS } from '@voter/rules';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

const oldProof = { target: 'address_proof', reasonCode: 'too_old' };
const wrongCity = { target: 'address.city', reasonCode: 'data_differs' };
const getInstantAfter = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

async function createAnsweredCase() {
  const claimed = await createClaimedCase(service);
  const { id, version, observations } = await claimed.takeAction('observations', {
    observations: [oldProof],
  });
  const { body: request } = await claimed.applicant.call('POST /requests/:id/responses', {
    params: { id },
    body: { version, replies: [{ observationId: observations[0].id, reply: 'I have no other.' }] },
  });
  return { ...claimed, request };
}

async function sendAction(staff, action, { id, version }, body = {}, idempotencyKey = undefined) {
  const response = await staff.call(`POST /review/requests/:id/${action}`, {
    params: { id },
    body: { version, ...body },
    idempotencyKey,
  });
  return response.body;
}

test('observing unlocks the targets and marks the document rejected', async () => {
  const { takeAction } = await createClaimedCase(service);
  const request = await takeAction('observations', { observations: [oldProof, wrongCity] });

  expect(request.editableFields).toEqual(['address_proof', 'address.city']);
  expect(request.documents.filter(({ state }) => state === 'rejected')).toMatchObject([
    { kind: 'address_proof' },
  ]);
});

test('an observation is due in ten days by default', async () => {
  const { takeAction } = await createClaimedCase(service);
  const { observations } = await takeAction('observations', { observations: [oldProof] });

  expect(Date.parse(observations[0].dueAt) - Date.parse(observations[0].raisedAt)).toBe(
    10 * DAY_MS,
  );
});

test('an observation cannot be due in under five days', async () => {
  const { reviewer, request } = await createClaimedCase(service);
  const observations = [{ ...oldProof, dueAt: getInstantAfter(4.9) }];

  expect(await sendAction(reviewer, 'observations', request, { observations })).toMatchObject({
    code: 'invalid',
    errors: [{ path: 'observations.0.dueAt', code: 'too_soon' }],
  });
});

test.each(['signature_differs', 'unanswered'])(
  '%s cannot reject a case that had no chance to fix it',
  async (reasonCode) => {
    const { reviewer, request } = await createAnsweredCase();

    expect(await sendAction(reviewer, 'reject', request, { reasonCode })).toMatchObject({
      code: 'must_observe_first',
    });
  },
);

test('a curable reason rejects after it was observed, and the applicant sees it', async () => {
  const { takeAction } = await createAnsweredCase();
  const rejection = { reasonCode: 'too_old', note: 'The bill is from 2019.' };

  expect(await takeAction('reject', rejection)).toMatchObject({ status: 'rejected', rejection });
});

test('the next decision resolves answered observations', async () => {
  const { takeAction } = await createAnsweredCase();
  const { observations } = await takeAction('observations', { observations: [wrongCity] });

  expect(observations.map(({ state }) => state)).toEqual(['resolved', 'open']);
});

test('a decision locks unlocked fields', async () => {
  const { takeAction } = await createClaimedCase(service);
  await takeAction('unlock', { fields: ['address.city'] });

  expect((await takeAction('accept')).editableFields).toEqual([]);
});

test('a decision on a stale version is refused', async () => {
  const { reviewer, request, takeAction } = await createClaimedCase(service);
  await takeAction('unlock', { fields: ['address.city'] });

  expect(await sendAction(reviewer, 'accept', request)).toMatchObject({ code: 'version_conflict' });
});

test.each([
  ['accept', {}],
  ['observations', { observations: [oldProof] }],
  ['notes', { text: 'Called the applicant.' }],
])('a repeat of %s succeeds and changes nothing more', async (action, body) => {
  const { reviewer, request } = await createClaimedCase(service);
  const { version, notes, notices, statusEvents } = await sendAction(
    reviewer,
    action,
    request,
    body,
    'key',
  );

  expect(await sendAction(reviewer, action, request, body, 'key')).toMatchObject({
    id: request.id,
    version,
    notes,
    notices,
    statusEvents,
  });
});

test('a repeat of a decision succeeds without an idempotency key too', async () => {
  const { reviewer, request } = await createClaimedCase(service);
  const { version } = await sendAction(reviewer, 'accept', request);

  expect(await sendAction(reviewer, 'accept', request)).toMatchObject({
    status: 'accepted',
    version,
  });
});

test('a repeated claim is audited as a read', async () => {
  const { reviewer, request } = await createClaimedCase(service);
  await sendAction(reviewer, 'claim', request, {}, 'key');
  await sendAction(reviewer, 'claim', request, {}, 'key');

  const supervisor = await service.createStaff('supervisor');
  const { body: audit } = await supervisor.call('GET /review/audit', {
    query: { actorId: reviewer.staffId },
  });

  expect(audit.items[0]).toMatchObject({ action: 'case_read', requestId: request.id });
});

test('on an accepted request, a supervisor cannot unlock the card', async () => {
  const request = await (await createClaimedCase(service)).takeAction('accept');
  const supervisor = await service.createStaff('supervisor');

  expect(
    await sendAction(supervisor, 'unlock', request, { fields: ['address.city', 'card.voterKey'] }),
  ).toMatchObject({
    code: 'field_locked',
    errors: [{ path: 'card.voterKey' }],
  });
});

test('revoking the wrong request lets the right one be accepted', async () => {
  const card = { voterKey: 'PREJIN55031714M700' };
  const wrong = await createClaimedCase(service, { card });
  const right = await createClaimedCase(service, { card });
  await wrong.takeAction('accept');
  await wrong.takeAction(
    'revoke',
    { reasonCode: 'duplicate' },
    await service.createStaff('supervisor'),
  );

  expect((await right.takeAction('accept')).status).toBe('accepted');
});

test('an extension never shortens a deadline', async () => {
  const { takeAction } = await createClaimedCase(service);
  const [extendedDueAt, laterDueAt] = [getInstantAfter(15), getInstantAfter(20)];
  await takeAction('observations', {
    observations: [oldProof, { ...wrongCity, dueAt: laterDueAt }],
  });

  const { observations } = await takeAction(
    'extend',
    { dueAt: extendedDueAt },
    await service.createStaff('supervisor'),
  );

  expect(observations.map(({ dueAt }) => dueAt)).toEqual([extendedDueAt, laterDueAt]);
});

test('withdrawing one of two observations leaves the other open', async () => {
  const { takeAction } = await createClaimedCase(service);
  const { observations } = await takeAction('observations', {
    observations: [oldProof, wrongCity],
  });

  const request = await takeAction(
    'withdraw',
    { observationId: observations[0].id },
    await service.createStaff('supervisor'),
  );

  expect(request).toMatchObject({ status: 'observed', editableFields: ['address.city'] });
});

test('staff see an internal note, and the applicant sees no trace of it', async () => {
  const { applicant, reviewer, request } = await createClaimedCase(service);
  const { notes } = await sendAction(reviewer, 'notes', request, { text: 'Checked by phone' });
  const seenByApplicant = await applicant.readRequest(request.id);

  expect(notes).toMatchObject([{ authorName: reviewer.name, text: 'Checked by phone' }]);
  expect(seenByApplicant).toMatchObject({ version: request.version, updatedAt: request.updatedAt });
  expect(JSON.stringify(seenByApplicant)).not.toContain('Checked by phone');
});

test('reading a case is audited and claims nothing', async () => {
  const { id } = await (await service.createApplicant()).submitRequest();
  const supervisor = await service.createStaff('supervisor');

  const { body: openedCase } = await supervisor.call('GET /review/requests/:id', {
    params: { id },
  });
  const { body: audit } = await supervisor.call('GET /review/audit', { query: { requestId: id } });

  expect(openedCase).toMatchObject({ status: 'submitted', claim: null, actions: ['claim'] });
  expect(audit.items).toContainEqual(
    expect.objectContaining({ action: 'case_read', actorId: supervisor.staffId }),
  );
});
