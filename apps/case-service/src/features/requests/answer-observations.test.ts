import { randomUUID } from 'node:crypto';
import { wording } from '@voter/rules';
import { expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

const oldProof = { target: 'address_proof', reasonCode: 'too_old' };
const wrongCity = { target: 'address.city', reasonCode: 'data_differs' };

async function createObservedCase(observations) {
  const { applicant, takeAction } = await createClaimedCase(service);
  const request = await takeAction('observations', { observations });
  const sendAnswers = (answers, idempotencyKey = randomUUID()) =>
    applicant.call('POST /requests/:id/responses', {
      params: { id: request.id },
      body: { version: request.version, ...answers },
      idempotencyKey,
    });
  return { applicant, request, sendAnswers, observationId: request.observations[0].id };
}

const findProof = (request) => request.documents.find(({ kind }) => kind === 'address_proof');

test('a correction returns the request to review and locks it again', async () => {
  const { request, sendAnswers } = await createObservedCase([wrongCity]);
  expect((await sendAnswers({ changes: { 'address.city': 'Sampleton' } })).body).toMatchObject({
    status: 'in_review',
    version: request.version + 1,
    address: { city: 'Sampleton' },
    editableFields: [],
    observations: [{ state: 'answered', reply: null }],
    statusEvents: [...request.statusEvents, { from: 'observed', to: 'in_review' }],
  });
});

test('an observed document is rejected until it is answered', async () => {
  const { applicant, request, sendAnswers } = await createObservedCase([oldProof]);
  const mediaId = await applicant.uploadFile(request.id, 'address_proof');

  const { body } = await sendAnswers({ changes: { address_proof: mediaId } });

  expect(findProof(request).state).toBe('rejected');
  expect(findProof(body)).toMatchObject({ state: 'uploaded', mediaId });
});

test("an observation without a note is worded in the account's language", async () => {
  const { applicant, request } = await createObservedCase([oldProof]);
  await applicant.call('PATCH /account', { body: { locale: 'en' } });
  const { observations } = await applicant.readRequest(request.id);
  expect(observations[0].message).toContain(wording.en.reasons.too_old.problem);
});

test('a note alone is an answer', async () => {
  const { sendAnswers, observationId } = await createObservedCase([oldProof]);
  const { body } = await sendAnswers({ replies: [{ observationId, reply: ' It is from May. ' }] });
  expect(body.observations).toMatchObject([{ state: 'answered', reply: 'It is from May.' }]);
});

test('a blank note with an unchanged value is not an answer', async () => {
  const { request, sendAnswers, observationId } = await createObservedCase([wrongCity]);
  const response = await sendAnswers({
    changes: { 'address.city': request.address.city },
    replies: [{ observationId, reply: ' ' }],
  });
  expect(response.body.code).toBe('unanswered_observations');
});

test('every open observation needs an answer', async () => {
  const { sendAnswers } = await createObservedCase([oldProof, wrongCity]);
  expect((await sendAnswers({ changes: { 'address.city': 'Sampleton' } })).body).toMatchObject({
    code: 'unanswered_observations',
    errors: [{ path: 'address_proof' }],
  });
});

test('a reply to an unknown observation is refused, not dropped', async () => {
  const { sendAnswers } = await createObservedCase([wrongCity]);
  const response = await sendAnswers({
    changes: { 'address.city': 'Sampleton' },
    replies: [{ observationId: randomUUID(), reply: 'Done' }],
  });
  expect(response.body.errors).toEqual([
    { path: 'replies.0.observationId', code: 'invalid_choice' },
  ]);
});

test('an answer cannot change a target that was not observed', async () => {
  const { sendAnswers } = await createObservedCase([wrongCity]);
  const response = await sendAnswers({
    changes: { 'address.city': 'Sampleton', 'card.fullName': 'OTRA' },
  });
  expect(response.body.code).toBe('field_locked');
});

test('an answer to an older version is a conflict', async () => {
  const { request, sendAnswers } = await createObservedCase([wrongCity]);
  const response = await sendAnswers({
    version: request.version - 1,
    changes: { 'address.city': 'Sampleton' },
  });
  expect(response.body.code).toBe('version_conflict');
});

test('a late answer is taken while the request is still observed', async () => {
  const { sendAnswers } = await createObservedCase([wrongCity]);
  service.clock.moveTo(new Date(service.election.cancelClosesAt));
  expect((await sendAnswers({ changes: { 'address.city': 'Sampleton' } })).status).toBe(200);
});

test('an answer whose reply was lost succeeds again and changes nothing', async () => {
  const { sendAnswers } = await createObservedCase([wrongCity]);
  const answers = { changes: { 'address.city': 'Sampleton' } };
  const { version, statusEvents } = (await sendAnswers(answers, 'same-key')).body;
  expect(await sendAnswers(answers, 'same-key')).toMatchObject({
    status: 200,
    body: { version, statusEvents },
  });
});
