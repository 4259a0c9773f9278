import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createPdf } from '../../../../../test/support/files';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

async function prepareApplicant(overrides = {}) {
  const applicant = await service.createApplicant();
  const submission = await applicant.prepareSubmission(overrides);
  const sendSubmission = (changes = {}) =>
    applicant.call('POST /requests', { body: { ...submission, ...changes } });
  return { applicant, submission, sendSubmission };
}

function replaceDocuments(submission, mediaIds) {
  return {
    documents: submission.documents.map(({ kind, mediaId }) => ({
      kind,
      mediaId: mediaIds[kind] ?? mediaId,
    })),
  };
}

describe('a valid submission', () => {
  test('gets a folio', async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    expect(await sendSubmission()).toMatchObject({
      status: 201,
      body: {
        id: submission.id,
        folio: expect.stringMatching(/^\w{3}-\w{3}-\w{3}$/),
        status: 'submitted',
        version: 1,
      },
    });
  });

  test('is stored tidy, with its accents and script', async () => {
    const applicant = await service.createApplicant();
    const request = await applicant.submitRequest({
      card: { fullName: " Muñoz  D'Amico\u0000", voterKey: 'gmvlmr 800705 01m100' },
      person: { phone: '+52 1 55 1234 5678' },
      address: { street: '千代田区' },
    });
    expect(request).toMatchObject({
      card: { fullName: "Muñoz D'Amico", voterKey: 'GMVLMR80070501M100' },
      person: { phone: '+525512345678' },
      address: { street: '千代田区' },
    });
  });

  test('copies its phone to the account', async () => {
    const applicant = await service.createApplicant();
    await applicant.submitRequest({ person: { phone: '+12135550123' } });
    expect((await applicant.call('GET /account')).body.phone).toBe('+12135550123');
  });
});

describe('the rules', () => {
  test('every invalid field is named', async () => {
    const { sendSubmission } = await prepareApplicant({
      card: { cic: '12345678' },
      person: { residenceCountry: 'MX' },
    });
    expect((await sendSubmission()).body).toMatchObject({
      code: 'invalid',
      errors: [
        { path: 'card.cic', code: 'digits_missing', count: 1 },
        { path: 'person.residenceCountry', code: 'must_be_abroad' },
      ],
    });
  });

  test('an account without consent cannot submit', async () => {
    const applicant = await service.createApplicant({ hasConsented: false });
    const body = await applicant.prepareSubmission({ documents: [] });
    expect((await applicant.call('POST /requests', { body })).body.code).toBe('consent_required');
  });

  test('an unknown election is named as the fault', async () => {
    const { sendSubmission } = await prepareApplicant();
    expect((await sendSubmission({ electionId: 'other' })).body.errors).toEqual([
      { path: 'electionId', code: 'invalid_choice' },
    ]);
  });

  test('registration is closed from the deadline on', async () => {
    const { sendSubmission } = await prepareApplicant();
    service.clock.moveTo(new Date(service.election.registrationClosesAt));
    expect((await sendSubmission()).body.code).toBe('registration_closed');
  });

  test('an account holds one active request', async () => {
    const { applicant, sendSubmission } = await prepareApplicant();
    await applicant.submitRequest();
    expect((await sendSubmission()).body.code).toBe('active_request_exists');
  });
});

describe('documents', () => {
  const signatureNotFound = {
    code: 'media_not_found',
    errors: [{ path: 'signature', code: 'media_not_found' }],
  };

  test.each([randomUUID(), 'cases/r-81/signature', '\u0000'])(
    'an id that the service did not issue is not found (%#)',
    async (signature) => {
      const { submission, sendSubmission } = await prepareApplicant();
      const response = await sendSubmission(replaceDocuments(submission, { signature }));
      expect(response.body).toMatchObject(signatureNotFound);
    },
  );

  test("another account's upload is not found", async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    const stranger = await service.createApplicant();
    const response = await stranger.call('POST /requests', { body: submission });
    expect(response.body.code).toBe('media_not_found');
    expect((await sendSubmission()).status).toBe(201);
  });

  test('an upload for another request is not found', async () => {
    const { applicant, submission, sendSubmission } = await prepareApplicant();
    const signature = await applicant.uploadFile(randomUUID(), 'signature');
    const response = await sendSubmission(replaceDocuments(submission, { signature }));
    expect(response.body).toMatchObject(signatureNotFound);
  });

  test('an upload of another kind is not found', async () => {
    const { applicant, submission, sendSubmission } = await prepareApplicant();
    const signature = await applicant.uploadFile(submission.id, 'address_proof');
    const response = await sendSubmission(replaceDocuments(submission, { signature }));
    expect(response.body).toMatchObject(signatureNotFound);
  });

  test('one PDF serves both sides of the card', async () => {
    const { applicant, submission, sendSubmission } = await prepareApplicant();
    const pdf = await applicant.uploadFile(submission.id, 'card_front', await createPdf());
    const response = await sendSubmission(
      replaceDocuments(submission, { card_front: pdf, card_back: pdf }),
    );
    expect(response.status).toBe(201);
  });

  test('one photo does not serve both sides of the card', async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    const [front] = submission.documents;
    const response = await sendSubmission(
      replaceDocuments(submission, { card_back: front.mediaId }),
    );
    expect(response.body.errors).toEqual([{ path: 'card_back', code: 'media_not_found' }]);
  });

  test('two files for one slot are refused', async () => {
    const { applicant, submission, sendSubmission } = await prepareApplicant();
    const mediaId = await applicant.uploadFile(submission.id, 'signature');
    const response = await sendSubmission({
      documents: [...submission.documents, { kind: 'signature', mediaId }],
    });
    expect(response.body.errors).toEqual([{ path: 'signature', code: 'repeated' }]);
  });
});

describe('a repeat', () => {
  test('gets the first answer, even after the deadline', async () => {
    const { sendSubmission } = await prepareApplicant();
    const first = await sendSubmission();
    service.clock.moveTo(new Date(service.election.registrationClosesAt));
    expect(await sendSubmission()).toMatchObject({ status: 201, body: first.body });
  });

  test('may list its documents in another order', async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    const first = await sendSubmission();
    expect((await sendSubmission({ documents: submission.documents.toReversed() })).body).toEqual(
      first.body,
    );
  });

  test('with other content is refused', async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    await sendSubmission();
    const response = await sendSubmission({
      address: { ...submission.address, street: 'Other Street' },
    });
    expect(response.body.code).toBe('already_submitted');
  });

  test('by another account is not found', async () => {
    const { submission, sendSubmission } = await prepareApplicant();
    await sendSubmission();
    const stranger = await service.createApplicant();
    expect((await stranger.call('POST /requests', { body: submission })).status).toBe(404);
  });
});

test('the same voter key is taken from two accounts', async () => {
  const first = await prepareApplicant();
  await first.sendSubmission();
  const second = await prepareApplicant({ card: first.submission.card });
  expect((await second.sendSubmission()).status).toBe(201);
});
