import { DAY_MS, MINUTE_MS } from '@voter/rules';
import { describe, expect, test } from 'vitest';
import { getFreshAccessToken, reduceSession, signedOutSession } from './session';

const tokens = {
  accessToken: 'a1',
  refreshToken: 'r1',
  receivedAt: DAY_MS,
  lifetimeMs: 5 * MINUTE_MS,
};
const newTokens = { ...tokens, accessToken: 'a2', refreshToken: 'r2' };
const session = { status: 'signed_in', userId: 'ana', tokens };
const refreshed = { type: 'refreshed', usedRefreshToken: 'r1', tokens: newTokens };
const refused = { type: 'refresh_refused', usedRefreshToken: 'r1' };

describe('reduceSession', () => {
  test('a refresh replaces the tokens', () => {
    expect(reduceSession(session, refreshed)).toEqual({ ...session, tokens: newTokens });
  });

  test('a refused refresh drops the tokens and remembers whose draft to keep', () => {
    expect(reduceSession(session, refused)).toEqual({ status: 'expired', userId: 'ana' });
  });

  test('a late refresh does not undo a sign-out', () => {
    expect(reduceSession(signedOutSession, refreshed)).toBe(signedOutSession);
  });

  test.each([refreshed, refused])(
    "a late $type leaves the next person's session alone",
    (event) => {
      const nextSession = { status: 'signed_in', userId: 'luis', tokens: newTokens };
      expect(reduceSession(nextSession, event)).toBe(nextSession);
    },
  );
});

describe('getFreshAccessToken', () => {
  test('a fresh token is used', () => {
    expect(getFreshAccessToken(tokens, DAY_MS + 3 * MINUTE_MS)).toBe('a1');
  });

  test('a token is refreshed a minute before it expires', () => {
    expect(getFreshAccessToken(tokens, DAY_MS + 4 * MINUTE_MS)).toBeNull();
  });

  test('a token is refreshed after the clock was set back', () => {
    expect(getFreshAccessToken(tokens, 0)).toBeNull();
  });
});
