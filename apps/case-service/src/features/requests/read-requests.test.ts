import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

test('a request reads back as it was submitted', async () => {
  const applicant = await service.createApplicant();
  const body = await applicant.prepareSubmission({ modality: 'early_domestic' });
  await applicant.call('POST /requests', { body });

  expect(await applicant.readRequest(body.id)).toMatchObject({
    ...body,
    accountId: applicant.accountId,
    cancelClosesAt: service.election.cancelClosesAt,
    statusEvents: [{ from: 'draft', to: 'submitted' }],
  });
});

test("a document's URL gives its file", async () => {
  const applicant = await service.createApplicant();
  const [document] = (await applicant.submitRequest()).documents;

  const response = await fetch(document.url);

  expect(response.headers.get('content-type')).toBe(document.mime);
  expect((await response.arrayBuffer()).byteLength).toBe(document.bytes);
});

test('an id in capitals names the same request', async () => {
  const applicant = await service.createApplicant();
  const { id } = await applicant.submitRequest();
  expect(await applicant.readRequest(id.toUpperCase())).toHaveProperty('id', id);
});

test("the list holds the caller's requests only, newest first", async () => {
  const applicant = await service.createApplicant();
  const older = await applicant.submitRequest();
  await applicant.call('POST /requests/:id/cancel', {
    params: { id: older.id },
    body: { reason: 'other' },
  });
  const newer = await applicant.submitRequest();
  await (await service.createApplicant()).submitRequest();

  const { body } = await applicant.call('GET /requests');

  expect(body.map(({ id }) => id)).toEqual([newer.id, older.id]);
});

test.each([
  ['GET /requests/:id', undefined],
  ['PATCH /requests/:id', { version: 1, changes: {} }],
  ['POST /requests/:id/responses', { version: 1 }],
  ['POST /requests/:id/cancel', { reason: 'other' }],
])("%s does not find another account's request", async (endpoint, body) => {
  const { id } = await (await service.createApplicant()).submitRequest();
  const stranger = await service.createApplicant();
  expect((await stranger.call(endpoint, { params: { id }, body })).body.code).toBe('not_found');
});

test('a stored row holds no personal data in the clear', async () => {
  const applicant = await service.createApplicant();
  const { id, card, person, address } = await applicant.submitRequest();

  const row = await service.database
    .selectFrom('requests')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .selectAll()
    .where('requests.id', '=', id)
    .executeTakeFirstOrThrow();

  const storedText = Object.values(row).join(' ');
  for (const value of [
    card.fullName,
    card.voterKey,
    person.email,
    person.phone,
    address.street,
    applicant.email,
  ]) {
    expect(storedText).not.toContain(value);
  }
});
