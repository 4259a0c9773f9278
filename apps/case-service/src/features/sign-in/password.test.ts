import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { createEmail, signInWithCode, startSignIn } from '../../../../../test/support/sign-in';
import { findIdentity } from './identity-store';

const service = useTestService();

const PASSWORD = 'mañana será otro día';
const OTHER_PASSWORD = 'tres tristes tigres';

async function setPassword(email, password) {
  const { requestCode, visit } = await startSignIn(service);
  await visit('/code', { code: await requestCode(email, '/reset') });
  return visit('/new-password', { password });
}

async function createUserWithPassword() {
  const email = createEmail();
  await setPassword(email, PASSWORD);
  return email;
}

async function canSignIn(email, password) {
  const { visit } = await startSignIn(service);
  return (await visit('/password', { email, password })).url.searchParams.has('code');
}

test('a password opens the same account as a code', async () => {
  const email = await createUserWithPassword();
  const { tokens: expected } = await signInWithCode(service, email);
  const { redeemCode, visit } = await startSignIn(service);

  const tokens = await redeemCode(await visit('/password', { email, password: PASSWORD }));

  expect(tokens.claims().sub).toBe(expected.claims().sub);
});

test('a password matches in another Unicode form', async () => {
  expect(await canSignIn(await createUserWithPassword(), PASSWORD.normalize('NFD'))).toBe(true);
});

test('a password is hashed with Argon2id', async () => {
  const { database, sealer } = service.collaborators;

  const { passwordHash } = await findIdentity(database, sealer, await createUserWithPassword());

  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('a password of 14 characters is refused with the minimum', async () => {
  expect((await setPassword(createEmail(), 'a'.repeat(14))).html).toContain(
    'at least 15 characters',
  );
});

test('a reset replaces the old password', async () => {
  const email = await createUserWithPassword();
  await setPassword(email, OTHER_PASSWORD);

  expect(await canSignIn(email, PASSWORD)).toBe(false);
  expect(await canSignIn(email, OTHER_PASSWORD)).toBe(true);
});

test('a reset ends the other sessions', async () => {
  const email = await createUserWithPassword();
  const { refreshTokens, tokens } = await signInWithCode(service, email);
  await setPassword(email, OTHER_PASSWORD);

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ error: 'invalid_grant' });
});

test('a password cannot be set before the code is entered', async () => {
  const email = await createUserWithPassword();
  const { requestCode, visit } = await startSignIn(service);
  await requestCode(email, '/reset');
  await visit('/new-password', { password: OTHER_PASSWORD });

  expect(await canSignIn(email, OTHER_PASSWORD)).toBe(false);
});

test("the code of one address cannot set another's password", async () => {
  const email = await createUserWithPassword();
  const { requestCode, visit } = await startSignIn(service);
  await visit('/code', { code: await requestCode(createEmail(), '/reset') });
  await requestCode(email, '/reset');
  await visit('/new-password', { password: OTHER_PASSWORD });

  expect(await canSignIn(email, OTHER_PASSWORD)).toBe(false);
});

test('a wrong password and an unknown address get the same page', async () => {
  const [knownEmail, unknownEmail] = [await createUserWithPassword(), createEmail()];
  const { visit } = await startSignIn(service);

  const known = await visit('/password', { email: knownEmail, password: OTHER_PASSWORD });
  const unknown = await visit('/password', { email: unknownEmail, password: OTHER_PASSWORD });

  expect(unknown).toEqual({ ...known, html: known.html.replace(knownEmail, unknownEmail) });
});

test('ten wrong passwords lock the password, but not the code', async () => {
  const email = await createUserWithPassword();
  for (let index = 0; index < 10; index += 1) await canSignIn(email, OTHER_PASSWORD);

  expect(await canSignIn(email, PASSWORD)).toBe(false);
  expect((await signInWithCode(service, email)).tokens).toHaveProperty('access_token');
});
