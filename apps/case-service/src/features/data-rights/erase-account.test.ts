import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { listStoredMediaIds } from '../../../../../test/support/upload';

const service = useTestService();
let applicant;
beforeEach(async () => {
  applicant = await service.createApplicant();
});

async function createAcceptedCase() {
  const claimed = await createClaimedCase(service);
  await claimed.takeAction('accept');
  return claimed;
}

test('after erasure, the access token is refused', async () => {
  expect((await applicant.call('DELETE /account')).status).toBe(204);
  expect((await applicant.call('GET /account')).status).toBe(401);
});

test("erasure deletes a draft's files at once", async () => {
  const mediaId = await applicant.uploadFile(randomUUID(), 'signature');
  await applicant.call('DELETE /account');
  expect(await listStoredMediaIds(service)).not.toContain(mediaId);
});

test('an erasure whose reply was lost succeeds again', async () => {
  const options = { idempotencyKey: randomUUID() };
  await applicant.call('DELETE /account', options);
  expect((await applicant.call('DELETE /account', options)).status).toBe(204);
});

test('an undecided request blocks erasure until it is cancelled', async () => {
  const { id } = await applicant.submitRequest();
  expect((await applicant.call('DELETE /account')).body.code).toBe('wrong_status');
  await applicant.call('POST /requests/:id/cancel', { params: { id }, body: { reason: 'other' } });
  expect((await applicant.call('DELETE /account')).status).toBe(204);
});

test('an accepted request blocks erasure while it can be cancelled', async () => {
  const { applicant: voter } = await createAcceptedCase();
  expect((await voter.call('DELETE /account')).body.code).toBe('wrong_status');
});

test('submitting and erasing at once have one winner', async () => {
  const body = await applicant.prepareSubmission();
  const responses = await Promise.all([
    applicant.call('POST /requests', { body }),
    applicant.call('DELETE /account'),
  ]);
  expect(responses.map(({ status }) => status).join()).toBeOneOf(['201,409', '401,204']);
});

async function eraseAcceptedVoter() {
  const accepted = await createAcceptedCase();
  service.clock.moveTo(new Date(service.election.cancelClosesAt));
  expect((await accepted.applicant.call('DELETE /account')).status).toBe(204);
  await service.runDueJobs();
  return accepted;
}

test('staff still read an accepted request and its files, without the sign-in address', async () => {
  const { request, reviewer } = await eraseAcceptedVoter();
  const { body } = await reviewer.call('GET /review/requests/:id', { params: { id: request.id } });
  expect(body).toMatchObject({ card: request.card, applicant: null });
  expect((await fetch(body.documents[0].url)).status).toBe(200);
});

test('an accepted voter stays on the exported list', async () => {
  const { request } = await eraseAcceptedVoter();
  const supervisor = await service.createStaff('supervisor');
  const { body } = await supervisor.call('GET /review/elections/:id/accepted.csv', {
    params: { id: request.electionId },
    query: { modality: request.modality },
  });
  expect(String(body)).toContain(request.folio);
});
