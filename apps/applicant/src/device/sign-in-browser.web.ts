import { createAuthorizationRequest } from './authorization-request';
import type { SignInBrowser } from './device';

export function createSignInBrowser(): SignInBrowser {
  const client = {
    clientId: 'voter-web',
    redirectUri: `${window.location.origin}${process.env.EXPO_BASE_URL ?? ''}/sign-in`,
  };
  return {
    ...client,
    createRequest: (endpoint, locale) => createAuthorizationRequest(client, endpoint, locale),
    // A popup cannot report back under `Cross-Origin-Opener-Policy: same-origin`.
    openPage: (url) =>
      new Promise((resolve) => {
        // Back may restore this page with its state, and the button must then work again.
        window.addEventListener('pageshow', () => resolve(null), { once: true });
        window.location.assign(url);
      }),
  };
}
