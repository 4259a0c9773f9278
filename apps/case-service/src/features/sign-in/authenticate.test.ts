import { randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@voter/rules';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { advanceRealTime, readAccount, signInWithCode } from '../../../../../test/support/sign-in';

const service = useTestService();
let tokens;

beforeEach(async () => {
  ({ tokens } = await signInWithCode(service));
});

const getStatus = async (token) => (await readAccount(service, token)).status;

function signCopy(
  changes,
  { key = service.collaborators.sealer.getKey('tokens'), typ = 'at+jwt' } = {},
) {
  const claims = { ...decodeJwt(tokens.access_token), ...changes };
  return new SignJWT(claims).setProtectedHeader({ alg: 'HS256', typ }).sign(key);
}

async function alterPayload() {
  const [header, payload] = (await signCopy({ sub: 'another' })).split('.');
  return [header, payload, tokens.access_token.split('.')[2]].join('.');
}

test('an unchanged copy of an access token is accepted', async () => {
  expect(await getStatus(await signCopy({}))).toBe(200);
});

test.each([
  ['for another audience', () => signCopy({ aud: 'https://example.org' })],
  ['without an audience', () => signCopy({ aud: undefined })],
  ['from another issuer', () => signCopy({ iss: 'https://example.org' })],
  ['without an expiry', () => signCopy({ exp: undefined })],
  ['of another type', () => signCopy({}, { typ: 'JWT' })],
  ['signed with another key', () => signCopy({}, { key: randomBytes(32) })],
  ['without a signature', () => new UnsecuredJWT(decodeJwt(tokens.access_token)).encode()],
  ['with an altered payload', alterPayload],
  [
    'with altered spare bits',
    () => tokens.access_token.replace(/.$/, (last) => String.fromCharCode(last.charCodeAt(0) + 1)),
  ],
  ['that is an ID token', () => tokens.id_token],
  ['that is a refresh token', () => tokens.refresh_token],
])('a token %s is refused', async (_name, createToken) => {
  expect(await getStatus(await createToken())).toBe(401);
});

test('an access token expires after five minutes', async () => {
  advanceRealTime(5 * MINUTE_MS + 1);

  expect(await getStatus(tokens.access_token)).toBe(401);
});

test("moving the election's clock does not expire a token", async () => {
  service.clock.moveTo(addMilliseconds(new Date(), DAY_MS));

  expect(await getStatus(tokens.access_token)).toBe(200);
});

test("an erased account's token is still refused after its address signs in again", async () => {
  await service.call('DELETE /account', {
    headers: { authorization: `Bearer ${tokens.access_token}` },
  });
  const next = await signInWithCode(service, tokens.claims().email);

  expect(await getStatus(next.tokens.access_token)).toBe(200);
  expect(await getStatus(tokens.access_token)).toBe(401);
});
