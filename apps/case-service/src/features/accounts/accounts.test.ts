import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();

const createPushToken = () => `ExponentPushToken[${randomUUID()}]`;
const updateAccount = async (applicant, body, idempotencyKey) =>
  (await applicant.call('PATCH /account', { body, idempotencyKey })).body;
const readAccount = async (applicant) => (await applicant.call('GET /account')).body;

test('a new account has its sign-in address and no consent', async () => {
  const applicant = await service.createApplicant({ sub: 'new-user', hasConsented: false });
  expect(await readAccount(applicant)).toMatchObject({
    authUserId: 'new-user',
    email: applicant.email,
    phone: null,
    consentAt: null,
    pushToken: null,
  });
});

test('consent to the same notice keeps its first time', async () => {
  const applicant = await service.createApplicant();
  const { consentAt, consentVersion } = await readAccount(applicant);
  service.clock.moveTo(new Date(service.election.cancelClosesAt));

  expect(consentAt).not.toBeNull();
  expect((await updateAccount(applicant, { consentVersion })).consentAt).toBe(consentAt);
});

test('consent must name the current privacy notice', async () => {
  const applicant = await service.createApplicant({ hasConsented: false });
  expect((await updateAccount(applicant, { consentVersion: 'older' })).errors).toEqual([
    { path: 'consentVersion', code: 'invalid_choice' },
  ]);
});

test('an update keeps the fields that it does not name', async () => {
  const applicant = await service.createApplicant();
  const before = await updateAccount(applicant, { pushToken: createPushToken() });
  expect(await updateAccount(applicant, { locale: 'en' })).toEqual({ ...before, locale: 'en' });
});

test.each([null, ''])('the push token %j stops pushes', async (pushToken) => {
  const applicant = await service.createApplicant();
  await updateAccount(applicant, { pushToken: createPushToken() });
  expect((await updateAccount(applicant, { pushToken })).pushToken).toBeNull();
});

test('a push token moves to the account that registered it last', async () => {
  const [first, second] = [await service.createApplicant(), await service.createApplicant()];
  const pushToken = createPushToken();
  await updateAccount(first, { pushToken });
  await updateAccount(second, { pushToken });
  expect([await readAccount(first), await readAccount(second)]).toMatchObject([
    { pushToken: null },
    { pushToken },
  ]);
});

test('simultaneous registrations of a push token leave it with one account', async () => {
  const applicants = await Promise.all([1, 2, 3, 4].map(() => service.createApplicant()));
  const body = { pushToken: createPushToken() };

  const responses = await Promise.all(
    applicants.map(({ call }) => call('PATCH /account', { body })),
  );

  const accounts = await Promise.all(applicants.map(readAccount));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(accounts.filter(({ pushToken }) => pushToken)).toHaveLength(1);
});

test('a late repeat does not undo a newer update', async () => {
  const applicant = await service.createApplicant();
  await updateAccount(applicant, { locale: 'en' }, 'first-key');
  await updateAccount(applicant, { locale: 'es' }, 'second-key');
  expect((await updateAccount(applicant, { locale: 'en' }, 'first-key')).locale).toBe('es');
});

test('an idempotency key belongs to one account', async () => {
  await updateAccount(await service.createApplicant(), { locale: 'en' }, 'shared-key');
  const account = await updateAccount(
    await service.createApplicant(),
    { locale: 'en' },
    'shared-key',
  );
  expect(account.locale).toBe('en');
});

test.each(['GET /account', 'GET /requests', 'GET /requests/:id'])(
  "%s refuses an erased account's token",
  async (endpoint) => {
    const applicant = await service.createApplicant();
    const { id } = await applicant.submitRequest();
    await service.database.deleteFrom('accounts').where('id', '=', applicant.accountId).execute();
    expect((await applicant.call(endpoint, { params: { id } })).body.code).toBe('unauthenticated');
  },
);
