import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { MAX_REVISIONS } from './edit-request';

const service = useTestService();

async function createUnlockedCase(fields) {
  const { applicant, reviewer, takeAction } = await createClaimedCase(service, {
    address: { postalCode: '90012' },
  });
  const request = await takeAction('unlock', { fields });
  const params = { id: request.id };
  return {
    applicant,
    request,
    takeAction,
    sendEdit: (changes, idempotencyKey = randomUUID()) =>
      applicant.call('PATCH /requests/:id', {
        params,
        body: { version: request.version, changes },
        idempotencyKey,
      }),
    readCase: async () => (await reviewer.call('GET /review/requests/:id', { params })).body,
  };
}

test('an edit of an unlocked field raises the version and keeps the status', async () => {
  const { request, sendEdit } = await createUnlockedCase(['address.postalCode']);
  expect((await sendEdit({ 'address.postalCode': ' 90013 ' })).body).toMatchObject({
    address: { ...request.address, postalCode: '90013' },
    version: request.version + 1,
    statusEvents: request.statusEvents,
  });
});

test('the reviewer sees the old value beside the new', async () => {
  const { sendEdit, readCase } = await createUnlockedCase(['address.postalCode']);
  const { body } = await sendEdit({ 'address.postalCode': '90013' });
  expect((await readCase()).revisions).toMatchObject([
    {
      version: body.version,
      changes: [{ target: 'address.postalCode', before: '90012', after: '90013' }],
    },
  ]);
});

test('an edit that changes nothing keeps the version', async () => {
  const { request, sendEdit } = await createUnlockedCase(['address.postalCode']);
  expect((await sendEdit({ 'address.postalCode': '90012' })).body.version).toBe(request.version);
});

test('a locked field refuses the whole edit', async () => {
  const { sendEdit } = await createUnlockedCase(['address.postalCode']);
  const response = await sendEdit({ 'address.postalCode': '90013', 'address.city': 'Fresno' });
  expect(response.body).toMatchObject({ code: 'field_locked', errors: [{ path: 'address.city' }] });
});

test('an edit is refused for an error that it introduces', async () => {
  const { sendEdit } = await createUnlockedCase(['address.postalCode', 'signature']);
  expect((await sendEdit({ 'address.postalCode': null, signature: null })).body.errors).toEqual([
    { path: 'address.postalCode', code: 'required' },
    { path: 'signature', code: 'required' },
  ]);
});

test('a replaced document is kept as an earlier one', async () => {
  const { applicant, request, sendEdit, readCase } = await createUnlockedCase(['card_front']);
  const mediaId = await applicant.uploadFile(request.id, 'card_front');
  await sendEdit({ card_front: mediaId });
  expect(await readCase()).toMatchObject({
    card: { frontImageId: mediaId },
    earlierDocuments: [{ mediaId: request.card.frontImageId }],
  });
});

test("another account's upload cannot replace a document", async () => {
  const { sendEdit } = await createUnlockedCase(['signature']);
  const signature = await (await service.createApplicant()).uploadFile(randomUUID(), 'signature');
  expect((await sendEdit({ signature })).body.code).toBe('media_not_found');
});

test('an observed request takes answers, not edits', async () => {
  const { sendEdit, takeAction } = await createUnlockedCase(['address.postalCode']);
  await takeAction('observations', {
    observations: [{ target: 'address.postalCode', reasonCode: 'data_differs' }],
  });
  expect((await sendEdit({ 'address.postalCode': '90013' })).body.code).toBe('wrong_status');
});

test('of two edits of one version, one wins', async () => {
  const { applicant, request, sendEdit } = await createUnlockedCase(['address.postalCode']);

  const responses = await Promise.all(
    ['90013', '90014'].map((code) => sendEdit({ 'address.postalCode': code })),
  );

  const [winner, loser] = responses.toSorted((first, second) => first.status - second.status);
  expect(loser.body.code).toBe('version_conflict');
  expect(await applicant.readRequest(request.id)).toMatchObject({
    address: winner.body.address,
    version: request.version + 1,
  });
});

test('simultaneous repeats of an edit all succeed and apply it once', async () => {
  const { request, sendEdit } = await createUnlockedCase(['address.postalCode']);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendEdit({ 'address.postalCode': '90013' }, 'same-key')),
  );

  expect(responses).toMatchObject(
    Array(10).fill({ status: 200, body: { version: request.version + 1 } }),
  );
});

test('a key used with another body is not a repeat', async () => {
  const { sendEdit } = await createUnlockedCase(['address.postalCode']);
  await sendEdit({ 'address.postalCode': '90013' }, 'same-key');
  expect((await sendEdit({ 'address.postalCode': '90014' }, 'same-key')).body.code).toBe(
    'version_conflict',
  );
});

test('a request takes a limited number of edits', async () => {
  const { applicant, request } = await createUnlockedCase(['address.unit']);
  const sendEdit = (index) =>
    applicant.call('PATCH /requests/:id', {
      params: { id: request.id },
      body: { version: request.version + index, changes: { 'address.unit': `Unit ${index}` } },
    });
  for (let index = 0; index < MAX_REVISIONS; index++) await sendEdit(index);

  expect((await sendEdit(MAX_REVISIONS)).body.errors).toMatchObject([{ code: 'too_many_edits' }]);
});
