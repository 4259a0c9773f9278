import { readJson } from './responses';
import { fail, succeed, type Result } from './result';
import { retryTransientFailures } from './retry';
import { runWithWatchdog } from './watchdog';

interface Discovery {
  authorization_endpoint: string;
}

export interface TokenResponse {
  access_token: string;
  refresh_token: string;
  expires_in: number;
}

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** A grant that the service refuses fails as `unauthenticated`. */
export interface OAuthClient {
  fetchDiscovery: () => Promise<Result<Discovery>>;
  redeemCode: (grant: AuthorizationGrant) => Promise<Result<TokenResponse>>;
  /** Makes one attempt, because the call that needs the token does the retrying. */
  refreshTokens: (refreshToken: string) => Promise<Result<TokenResponse>>;
  revokeToken: (refreshToken: string) => Promise<Result<null>>;
}

export function createOAuthClient(baseUrl: string, clientId: string): OAuthClient {
  function postForm(
    path: string,
    fields: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Response> {
    return fetch(baseUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ client_id: clientId, ...fields }).toString(),
      signal,
    });
  }

  function requestTokens(fields: Record<string, string>): Promise<Result<TokenResponse>> {
    return runWithWatchdog(async ({ signal }) => {
      const response = await postForm('/auth/token', fields, signal);
      if (response.status !== 400 && response.status !== 401) {
        return readJson<TokenResponse>(response);
      }
      // Only `invalid_grant` (RFC 6749, section 5.2) ends a session, never a proxy's error page.
      const { error } = (await response.json()) as { error?: string };
      return fail(error === 'invalid_grant' ? 'unauthenticated' : 'malformed_request');
    });
  }

  return {
    fetchDiscovery: () =>
      retryTransientFailures(() =>
        runWithWatchdog(async ({ signal }) =>
          readJson(await fetch(`${baseUrl}/auth/.well-known/openid-configuration`, { signal })),
        ),
      ),
    redeemCode: ({ code, codeVerifier, redirectUri }) =>
      retryTransientFailures(() =>
        requestTokens({
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        }),
      ),
    refreshTokens: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
    revokeToken: (token) =>
      retryTransientFailures(() =>
        runWithWatchdog(async ({ signal }) => {
          const response = await postForm('/auth/revoke', { token }, signal);
          return response.ok ? succeed(null) : fail('internal_error');
        }),
      ),
  };
}
