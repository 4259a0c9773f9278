import { DAY_MS, HOUR_MS } from '@voter/rules';
import { sql } from 'kysely';
import { randomPKCECodeVerifier, tokenRevocation } from 'openid-client';
import { describe, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import {
  advanceRealTime,
  createEmail,
  readAccount,
  signInWithCode,
  startSignIn,
} from '../../../../../test/support/sign-in';

const service = useTestService();
const invalidGrant = { error: 'invalid_grant' };

async function obtainAuthorizationCode() {
  const attempt = await startSignIn(service);
  const callback = await attempt.visit('/code', { code: await attempt.requestCode(createEmail()) });
  return { ...attempt, callback };
}

function postTokenJson(body) {
  return fetch(`${service.url}/auth/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function dumpSignInTables() {
  const tables = ['identities', 'sign_in_attempts', 'oidc_records', 'attempt_limits'];
  const rows = await Promise.all(
    tables.map((table) => service.database.selectFrom(table).selectAll().execute()),
  );
  return rows.flat().flatMap(Object.values).join('\n');
}

describe('authorization', () => {
  test.each(['registrovoto://sign-in', 'http://127.0.0.1:49152/sign-in'])(
    'the phone client returns to %s without a consent page',
    async (redirectUri) => {
      const params = {
        redirect_uri: redirectUri,
        prompt: 'login consent',
        scope: 'openid offline_access',
      };

      const { tokens } = await signInWithCode(service, createEmail(), {
        clientId: 'voter-phone',
        params,
      });

      expect(tokens).toMatchObject({ expires_in: 300, refresh_token: expect.any(String) });
    },
  );

  test.each([
    ['no PKCE', { code_challenge: '', code_challenge_method: '' }],
    ['plain PKCE', { code_challenge_method: 'plain' }],
  ])('a request with %s is refused', async (_name, params) => {
    const { firstPage } = await startSignIn(service, { params });

    expect(firstPage.url.searchParams.get('error')).toBe('invalid_request');
  });

  test('an unregistered redirect URI gets our error page and no redirect', async () => {
    const { firstPage } = await startSignIn(service, {
      params: { redirect_uri: `${service.url}/elsewhere` },
    });

    expect(firstPage).toMatchObject({
      status: 400,
      html: expect.stringContaining('This link does not work'),
    });
  });

  test('cookies are Secure behind a proxy that ends TLS', async () => {
    const publicUrl = 'https://registro.example.org';
    const instance = await service.startInstance({ settings: { publicUrl } });
    const query = new URLSearchParams({
      client_id: 'voter-web',
      response_type: 'code',
      scope: 'openid',
      redirect_uri: `${publicUrl}/app/sign-in`,
      code_challenge: randomPKCECodeVerifier(),
      code_challenge_method: 'S256',
    });

    const { headers } = await fetch(`${instance.http.listeningOrigin}/auth/authorize?${query}`, {
      redirect: 'manual',
    });

    expect(headers.getSetCookie()[0]).toMatch(/; samesite=lax; secure; httponly$/);
  });

  test('discovery follows PUBLIC_URL, whatever host the caller names', async () => {
    const response = await fetch(`${service.url}/auth/.well-known/openid-configuration`, {
      headers: { 'x-forwarded-host': 'example.org', 'x-forwarded-proto': 'https' },
    });

    expect(await response.json()).toMatchObject({ token_endpoint: `${service.url}/auth/token` });
  });
});

describe('an authorization code', () => {
  test('is refused with another verifier', async () => {
    const { callback, redeemCode } = await obtainAuthorizationCode();

    await expect(redeemCode(callback, randomPKCECodeVerifier())).rejects.toMatchObject(
      invalidGrant,
    );
  });

  test('is redeemed by one of ten simultaneous calls', async () => {
    const { callback, redeemCode } = await obtainAuthorizationCode();

    const results = await Promise.allSettled(
      Array.from({ length: 10 }, () => redeemCode(callback)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('can be redeemed with a JSON body', async () => {
    const { callback, verifier } = await obtainAuthorizationCode();

    const response = await postTokenJson({
      grant_type: 'authorization_code',
      client_id: 'voter-web',
      code: callback.url.searchParams.get('code'),
      code_verifier: verifier,
      redirect_uri: `${service.url}/app/sign-in`,
    });

    expect((await readAccount(service, (await response.json()).access_token)).status).toBe(200);
  });
});

test.each([
  [null],
  [[]],
  [7],
  [{ client_id: 'voter-web', grant_type: 'refresh_token', refresh_token: { a: '\0' } }],
])('the token endpoint answers the JSON body %j with 400', async (body) => {
  expect((await postTokenJson(body)).status).toBe(400);
});

describe('a refresh token', () => {
  test('rotates on use', async () => {
    const { refreshTokens, tokens } = await signInWithCode(service);

    const next = await refreshTokens(tokens);

    expect(next.refresh_token).not.toBe(tokens.refresh_token);
    expect((await readAccount(service, next.access_token)).status).toBe(200);
  });

  test('is all that the token endpoint needs', async () => {
    const { tokens } = await signInWithCode(service, createEmail(), { clientId: 'voter-phone' });

    const response = await postTokenJson({ refresh_token: tokens.refresh_token });

    expect(await response.json()).toHaveProperty('access_token');
  });

  test('can be sent again after a lost reply', async () => {
    const { refreshTokens, tokens } = await signInWithCode(service);
    await refreshTokens(tokens);

    const retried = await refreshTokens(tokens);

    expect(await refreshTokens(retried)).toHaveProperty('access_token');
  });

  test('ends the session when it is reused after its successor', async () => {
    const { refreshTokens, tokens } = await signInWithCode(service);
    const newest = await refreshTokens(await refreshTokens(tokens));

    await expect(refreshTokens(tokens)).rejects.toMatchObject(invalidGrant);
    await expect(refreshTokens(newest)).rejects.toMatchObject(invalidGrant);
  });

  test('ends the session when two of its successors are used', async () => {
    const { refreshTokens, tokens } = await signInWithCode(service);
    const [first, second] = [await refreshTokens(tokens), await refreshTokens(tokens)];
    const newest = await refreshTokens(first);

    await expect(refreshTokens(second)).rejects.toMatchObject(invalidGrant);
    await expect(refreshTokens(newest)).rejects.toMatchObject(invalidGrant);
  });

  test('ends its own session, and no other, when it is revoked', async () => {
    const email = createEmail();
    const other = await signInWithCode(service, email);
    const { client, refreshTokens, tokens } = await signInWithCode(service, email);
    const successor = await refreshTokens(tokens);

    await tokenRevocation(client, tokens.refresh_token);

    await expect(refreshTokens(successor)).rejects.toMatchObject(invalidGrant);
    expect(await refreshTokens(other.tokens)).toHaveProperty('access_token');
  });

  test.each([
    ['voter-web', 1],
    ['voter-phone', 30],
  ])('of %s expires %i days after its last use', async (clientId, days) => {
    const { refreshTokens, tokens } = await signInWithCode(service, createEmail(), { clientId });
    advanceRealTime(days * DAY_MS - HOUR_MS);
    const second = await refreshTokens(tokens);
    advanceRealTime(days * DAY_MS - HOUR_MS);
    const third = await refreshTokens(second);
    advanceRealTime(days * DAY_MS);

    await expect(refreshTokens(third)).rejects.toMatchObject(invalidGrant);
  });
});

describe('storage', () => {
  test('holds no address and no token in the clear', async () => {
    const email = createEmail();
    const { tokens } = await signInWithCode(service, email);

    const dump = await dumpSignInTables();

    expect(dump).toContain(tokens.claims().sub);
    expect(dump).not.toContain(email);
    expect(dump).not.toContain(tokens.refresh_token);
  });

  test("loses an account's sessions with the account", async () => {
    const { refreshTokens, tokens } = await signInWithCode(service);

    await service.call('DELETE /account', {
      headers: { authorization: `Bearer ${tokens.access_token}` },
    });

    await expect(refreshTokens(tokens)).rejects.toMatchObject(invalidGrant);
    expect(await dumpSignInTables()).not.toContain(tokens.claims().sub);
  });

  test('drops expired attempts and tokens', async () => {
    await signInWithCode(service);
    advanceRealTime(400 * DAY_MS);

    await service.runDueJobs();

    const query = sql`select from oidc_records union all select from sign_in_attempts`;
    expect((await query.execute(service.database)).rows).toEqual([]);
  });
});
