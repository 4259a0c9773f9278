import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import type { AuthorizationRequest, SignInBrowser } from './device';

export async function createAuthorizationRequest(
  client: Pick<SignInBrowser, 'clientId' | 'redirectUri'>,
  authorizationEndpoint: string,
  locale: string,
): Promise<AuthorizationRequest> {
  const request = new AuthRequest({
    ...client,
    scopes: ['openid'],
    state: randomUUID(),
    // Without it, the browser's cookie would sign the next person in as the previous one.
    prompt: Prompt.Login,
    extraParams: { ui_locales: locale },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  if (!request.codeVerifier) throw new Error('AuthRequest made no PKCE code verifier');
  return { url, state: request.state, codeVerifier: request.codeVerifier };
}
