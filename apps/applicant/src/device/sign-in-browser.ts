import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createAuthorizationRequest } from './authorization-request';
import type { SignInBrowser } from './device';

export function createSignInBrowser(): SignInBrowser {
  const client = { clientId: 'voter-phone', redirectUri: makeRedirectUri({ path: 'sign-in' }) };
  return {
    ...client,
    createRequest: (endpoint, locale) => createAuthorizationRequest(client, endpoint, locale),
    async openPage(url) {
      const result = await openAuthSessionAsync(url, client.redirectUri, {
        // Android would otherwise close the tab when the person leaves to read the e-mailed code.
        showInRecents: true,
        // iOS then keeps no cookie, and shows no alert about sharing information.
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },
  };
}
