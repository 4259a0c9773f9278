import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

async function createSubmittedRequest(overrides = {}) {
  const applicant = await service.createApplicant();
  const { id } = await applicant.submitRequest(overrides);
  const sendCancellation = ({ idempotencyKey = randomUUID(), ...body } = {}) =>
    applicant.call('POST /requests/:id/cancel', {
      params: { id },
      body: { reason: 'other', ...body },
      idempotencyKey,
    });
  return { applicant, sendCancellation };
}

const closeCancelWindow = () => service.clock.moveTo(new Date(service.election.cancelClosesAt));

test('cancelling records the reason and a timeline event', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  expect((await sendCancellation({ reason: 'wrong_data', details: 'A typo' })).body).toMatchObject({
    status: 'cancelled',
    version: 2,
    cancelReason: 'wrong_data',
    cancelDetails: 'A typo',
    statusEvents: [{ to: 'submitted' }, { from: 'submitted', to: 'cancelled' }],
  });
});

test('a cancelled request makes room for a new one', async () => {
  const { applicant, sendCancellation } = await createSubmittedRequest();
  await sendCancellation();
  expect((await applicant.submitRequest()).status).toBe('submitted');
});

test('the reason must fit the modality', async () => {
  const { sendCancellation } = await createSubmittedRequest({ modality: 'early_domestic' });
  const response = await sendCancellation({ reason: 'returning_to_mexico' });
  expect(response.body.errors).toEqual([{ path: 'reason', code: 'invalid_choice' }]);
});

test('cancelling is closed from its deadline on', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  closeCancelWindow();
  expect((await sendCancellation()).body).toMatchObject({ status: 422, code: 'cancel_closed' });
});

test('a cancelled request cannot be cancelled anew', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  await sendCancellation();
  expect((await sendCancellation()).body.code).toBe('wrong_status');
});

test('a cancellation whose reply was lost succeeds again, even after the deadline', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  const { version, statusEvents } = (await sendCancellation({ idempotencyKey: 'same-key' })).body;
  closeCancelWindow();
  expect(await sendCancellation({ idempotencyKey: 'same-key' })).toMatchObject({
    status: 200,
    body: { version, statusEvents },
  });
});

test('a refused write does not use up its key', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  closeCancelWindow();
  await sendCancellation({ idempotencyKey: 'same-key' });
  service.clock.moveTo(null);
  expect((await sendCancellation({ idempotencyKey: 'same-key' })).body.status).toBe('cancelled');
});

test('the timeline runs forwards even if the clock does not', async () => {
  const { sendCancellation } = await createSubmittedRequest();
  service.clock.moveTo(new Date(service.election.registrationOpensAt));
  const [submitted, cancelled] = (await sendCancellation()).body.statusEvents;
  expect(cancelled.at).toBe(submitted.at);
});

test("another account's cancellation leaves the request as it was", async () => {
  const [owner, stranger] = [await service.createApplicant(), await service.createApplicant()];
  const { id } = await owner.submitRequest();
  await stranger.call('POST /requests/:id/cancel', { params: { id }, body: { reason: 'other' } });
  expect((await owner.readRequest(id)).status).toBe('submitted');
});
