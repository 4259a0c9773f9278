import { isTransient } from '@voter/client';
import { jwtDecode } from 'jwt-decode';
import { patchDeviceState, type DeviceScope, type Grant, type SignInState } from '../device-scope';
import { createTokens, reduceSession } from './session';
import { getLocale } from './use-locale';

export async function startSignIn(scope: DeviceScope): Promise<void> {
  const { device, oauth, deviceState, signInState } = scope;
  if (signInState.getState() === 'pending') return;
  signInState.setState('pending');

  const grant = scope.unredeemedGrant.getState();
  const outcome = grant && (await redeemGrant(scope, grant));
  if (outcome && outcome !== 'failed') {
    signInState.setState(outcome);
    return;
  }

  // Asking first keeps the person off the browser's own error page when the service is down.
  const discovery = await oauth.fetchDiscovery();
  if (!discovery.ok) {
    signInState.setState('unavailable');
    return;
  }

  try {
    const { url, ...pendingSignIn } = await device.signInBrowser.createRequest(
      discovery.value.authorization_endpoint,
      getLocale(scope),
    );
    patchDeviceState(scope, { pendingSignIn });
    await deviceState.sync();

    const redirectUrl = await device.signInBrowser.openPage(url);
    if (redirectUrl) await completeSignIn(scope, redirectUrl);
    // Android can report a dismissal after the redirect has already arrived as a link.
    if (deviceState.getState().pendingSignIn) signInState.setState(redirectUrl ? 'failed' : 'idle');
  } catch {
    signInState.setState('failed');
  }
}

/** Ignores any URL but the pending sign-in's redirect, so a redirect that arrives twice counts once. */
export async function completeSignIn(scope: DeviceScope, url: string): Promise<void> {
  const parameters = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
  const { pendingSignIn } = scope.deviceState.getState();
  if (parameters.get('state') !== pendingSignIn?.state) return;
  patchDeviceState(scope, { pendingSignIn: null });

  const code = parameters.get('code');
  if (code) {
    scope.signInState.setState('pending');
    scope.signInState.setState(
      await redeemGrant(scope, { code, codeVerifier: pendingSignIn.codeVerifier }),
    );
  } else {
    const hasCancelled = parameters.get('error') === 'access_denied';
    scope.signInState.setState(hasCancelled ? 'idle' : 'failed');
  }
}

async function redeemGrant(scope: DeviceScope, grant: Grant): Promise<SignInState> {
  const { device, oauth, session } = scope;
  const { redirectUri } = device.signInBrowser;
  const result = await oauth.redeemCode({ ...grant, redirectUri });
  const isUnreachable = !result.ok && isTransient(result.failure.code);
  scope.unredeemedGrant.setState(isUnreachable ? grant : null);
  if (!result.ok) return isUnreachable ? 'unavailable' : 'failed';

  const tokens = createTokens(result.value);
  const userId = jwtDecode<{ sub: string }>(tokens.accessToken).sub;
  scope.isContinuingWithDraft.setState(false);
  patchDeviceState(scope, { unsentLocale: getLocale(scope) });
  session.update((state) => reduceSession(state, { type: 'signed_in', userId, tokens }));
  return 'idle';
}
