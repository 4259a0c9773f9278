import type { Result } from './result';

export interface TokenSource {
  /** Null when there is no token, or it is about to expire. */
  getAccessToken?: () => string | null;
  /** Gives a token other than `rejectedToken`. Concurrent calls share one refresh. */
  refreshAccessToken?: (rejectedToken: string | null) => Promise<Result<string>>;
}

export type Send<Value> = (headers: Record<string, string>) => Promise<Result<Value>>;

export function createAuthorizer({
  getAccessToken,
  refreshAccessToken,
}: TokenSource): <Value>(send: Send<Value>) => Promise<Result<Value>> {
  let pendingRefresh: Promise<Result<string>> | null = null;

  return async (send) => {
    const token = getAccessToken?.() ?? null;
    if (!refreshAccessToken) return send(token ? createHeaders(token) : {});

    if (token) {
      const result = await send(createHeaders(token));
      if (result.ok || result.failure.code !== 'unauthenticated') return result;
    }
    pendingRefresh ??= refreshAccessToken(token).finally(() => {
      pendingRefresh = null;
    });
    const refreshed = await pendingRefresh;
    return refreshed.ok ? send(createHeaders(refreshed.value)) : refreshed;
  };
}

function createHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}
