import { fail, succeed } from '@voter/client';
import { expect, test, vi } from 'vitest';
import { createTestDevice } from '../../../test/test-device';
import { openDeviceScope } from '../device-scope';
import { completeSignIn, startSignIn } from './sign-in';

const redirectUrl = 'registrovoto://sign-in?code=c1&state=s1';
const tokenResponse = {
  access_token: `.${btoa('{"sub":"ana"}')}.`,
  refresh_token: 'r1',
  expires_in: 300,
};

async function openScope() {
  const signInBrowser = {
    createRequest: async (url) => ({ url, state: 's1', codeVerifier: 'v1' }),
    openPage: vi.fn(async () => redirectUrl),
  };
  const oauth = {
    fetchDiscovery: async () => succeed({ authorization_endpoint: '' }),
    redeemCode: vi.fn(async () => succeed(tokenResponse)),
  };
  return { ...(await openDeviceScope(createTestDevice({ signInBrowser }))), oauth };
}

test('a retry after a failed redemption needs no new e-mailed code', async () => {
  const scope = await openScope();
  scope.oauth.redeemCode.mockResolvedValueOnce(fail('network'));
  await startSignIn(scope);
  await startSignIn(scope);
  expect(scope.session.getState()).toMatchObject({ status: 'signed_in', userId: 'ana' });
  expect(scope.device.signInBrowser.openPage).toHaveBeenCalledOnce();
});

test('a redirect that arrives twice is redeemed once', async () => {
  const scope = await openScope();
  await startSignIn(scope);
  await completeSignIn(scope, redirectUrl);
  expect(scope.oauth.redeemCode).toHaveBeenCalledOnce();
});

test('a redirect with another state is never redeemed', async () => {
  const scope = await openScope();
  scope.device.signInBrowser.openPage.mockResolvedValue(`${redirectUrl}-other`);
  await startSignIn(scope);
  expect(scope.oauth.redeemCode).not.toHaveBeenCalled();
  expect(scope.signInState.getState()).toBe('failed');
});
