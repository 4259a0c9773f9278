import { randomUUID } from 'node:crypto';
import * as openid from 'openid-client';
import { onTestFinished, vi } from 'vitest';
import { createUserAgent } from '../../dev/user-agent';
import type { TestService } from './service';

export const createEmail = () => `${randomUUID()}@example.org`;

/** Moves the real time, which credentials expire by, and holds it until the test ends. */
export function advanceRealTime(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
  onTestFinished(() => void vi.useRealTimers());
}

/** Starts an attempt as openid-client, a relying party that knows only the issuer's URL. */
export async function startSignIn(
  service: TestService,
  { clientId = 'voter-web', userAgent = createUserAgent(service.url), params = {} } = {},
) {
  const client = await openid.discovery(
    new URL(`${service.url}/auth`),
    clientId,
    undefined,
    openid.None(),
    {
      execute: [openid.allowInsecureRequests, openid.enableNonRepudiationChecks],
    },
  );
  const verifier = openid.randomPKCECodeVerifier();
  const state = openid.randomState();
  const firstPage = await userAgent.visit(
    openid.buildAuthorizationUrl(client, {
      redirect_uri:
        clientId === 'voter-web' ? `${service.url}/app/sign-in` : 'registrovoto://sign-in',
      scope: 'openid email',
      code_challenge: await openid.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      ui_locales: 'en',
      state,
      ...params,
    }),
  );

  const visit = (path: string, form?) => userAgent.visit(firstPage.url.pathname + path, form);
  const readCode = () => service.mail.messages.at(-1).subject.slice(0, 6);

  async function requestCode(email: string, path = '') {
    await visit(path, { email });
    return readCode();
  }

  function redeemCode({ url }, pkceCodeVerifier = verifier) {
    return openid.authorizationCodeGrant(client, url, { pkceCodeVerifier, expectedState: state });
  }

  return { client, verifier, firstPage, userAgent, visit, readCode, requestCode, redeemCode };
}

export async function signInWithCode(service: TestService, email = createEmail(), options = {}) {
  const { client, visit, requestCode, redeemCode } = await startSignIn(service, options);
  const tokens = await redeemCode(await visit('/code', { code: await requestCode(email) }));
  const refreshTokens = ({ refresh_token }) => openid.refreshTokenGrant(client, refresh_token);
  return { client, tokens, refreshTokens };
}

export async function readAccount(service: TestService, accessToken: string) {
  return service.call('GET /account', { headers: { authorization: `Bearer ${accessToken}` } });
}
