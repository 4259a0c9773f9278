import { createClient, fail, succeed, type Client, type Result } from '@voter/client';
import type { DeviceScope } from '../device-scope';
import { createTokens, getFreshAccessToken, reduceSession, type Tokens } from './session';

/** Calls the service as `userId`, and as nobody else once that session has ended. */
export function createSessionClient(
  { device, oauth, session }: DeviceScope,
  userId: string,
): Client {
  function getTokens(): Tokens | null {
    const current = session.getState();
    return current.status === 'signed_in' && current.userId === userId ? current.tokens : null;
  }

  function getAccessToken(): string | null {
    const tokens = getTokens();
    return tokens && getFreshAccessToken(tokens, Date.now());
  }

  async function refreshTokens(rejectedToken: string | null): Promise<Result<string>> {
    // Another tab may have refreshed while this one waited for the lock.
    await session.sync();
    const accessToken = getAccessToken();
    if (accessToken && accessToken !== rejectedToken) return succeed(accessToken);

    const usedRefreshToken = getTokens()?.refreshToken;
    if (!usedRefreshToken) return fail('unauthenticated');

    const result = await oauth.refreshTokens(usedRefreshToken);
    if (result.ok) {
      const tokens = createTokens(result.value);
      session.update((state) =>
        reduceSession(state, { type: 'refreshed', usedRefreshToken, tokens }),
      );
    } else if (result.failure.code === 'unauthenticated') {
      session.update((state) =>
        reduceSession(state, { type: 'refresh_refused', usedRefreshToken }),
      );
    }
    await session.sync();
    return result.ok ? succeed(result.value.access_token) : result;
  }

  return createClient({
    baseUrl: device.serviceUrl,
    createId: device.createId,
    getAccessToken,
    refreshAccessToken: (rejectedToken) =>
      device.runExclusive('token-refresh', () => refreshTokens(rejectedToken)),
  });
}
