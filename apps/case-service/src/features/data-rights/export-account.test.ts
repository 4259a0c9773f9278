import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { storeCardReading } from '../../../../../test/support/card-reading';
import { createClaimedCase } from '../../../../../test/support/cases';
import { useTestService } from '../../../../../test/support/service';
import { signInWithCode } from '../../../../../test/support/sign-in';

const service = useTestService();
let claimed, stranger, replacementId, draftFileId, exported;

beforeAll(async () => {
  stranger = await createClaimedCase(service);
  await storeCardReading(service, stranger.request);

  claimed = await createClaimedCase(service);
  const { applicant, request, takeAction } = claimed;
  await storeCardReading(service, request);
  await takeAction('notes', { text: 'For staff only' });
  const { id, version } = await takeAction('unlock', { fields: ['signature', 'address.unit'] });
  replacementId = await applicant.uploadFile(id, 'signature');
  const changes = { signature: replacementId, 'address.unit': '9Z' };
  await applicant.call('PATCH /requests/:id', { params: { id }, body: { version, changes } });
  draftFileId = await applicant.uploadFile(randomUUID(), 'signature');

  exported = (await applicant.call('GET /account/export')).body;
});

test('the export holds the account and its requests', () => {
  const { folio, card, person } = claimed.request;
  expect(exported.account.email).toBe(claimed.applicant.email);
  expect(exported.requests).toMatchObject([{ folio, card, person }]);
});

test('it holds earlier values', () => {
  expect(exported.requests[0].revisions[0].changes).toContainEqual({
    target: 'address.unit',
    before: claimed.request.address.unit,
    after: '9Z',
  });
});

test("it lists every file, including replaced ones and a draft's", () => {
  const submittedIds = claimed.request.documents.map(({ mediaId }) => mediaId);
  expect(exported.uploads.map(({ mediaId }) => mediaId).sort()).toEqual(
    [...submittedIds, replacementId, draftFileId].sort(),
  );
});

test("a listed file's URL opens", async () => {
  expect((await fetch(exported.uploads[0].url)).status).toBe(200);
});

test('it holds card readings', () => {
  const { voterKey } = claimed.request.card;
  expect(exported.cardReadings).toMatchObject([{ fields: { voterKey } }]);
});

test('it lists the notices sent', () => {
  expect(exported.requests[0].notices.map(({ kind }) => kind)).toContain('submitted');
});

test('it lists what the applicant and staff did', () => {
  expect(exported.activity.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['consent_given', 'request_submitted', 'case_claimed']),
  );
});

test('it reveals no internal note, reviewer or other applicant', () => {
  const text = JSON.stringify(exported);
  expect(text).not.toContain('For staff only');
  expect(text).not.toContain(claimed.reviewer.staffId);
  expect(text).not.toContain(stranger.request.id);
});

test('it lists a session once, however often its token was refreshed', async () => {
  const { tokens, refreshTokens } = await signInWithCode(service);
  await refreshTokens(tokens);
  const headers = { authorization: `Bearer ${tokens.access_token}` };
  expect((await service.call('GET /account/export', { headers })).body.signIn).toEqual({
    hasPassword: false,
    sessions: [{ expiresAt: expect.any(String) }],
  });
});
