import type { TokenResponse } from '@voter/client';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** By the device's clock, in milliseconds. */
  receivedAt: number;
  lifetimeMs: number;
}

export type Session =
  | { status: 'signed_out'; userId: null }
  | { status: 'signed_in'; userId: string; tokens: Tokens }
  | { status: 'expired'; userId: string };

type SessionEvent =
  | { type: 'signed_in'; userId: string; tokens: Tokens }
  | { type: 'refreshed'; usedRefreshToken: string; tokens: Tokens }
  | { type: 'refresh_refused'; usedRefreshToken: string }
  | { type: 'signed_out' };

export const signedOutSession: Session = { status: 'signed_out', userId: null };

export function reduceSession(session: Session, event: SessionEvent): Session {
  if (event.type === 'signed_out') return signedOutSession;
  if (event.type === 'signed_in') {
    return { status: 'signed_in', userId: event.userId, tokens: event.tokens };
  }
  // The answer to a refresh can arrive after a sign-out, or after another sign-in.
  if (session.status !== 'signed_in' || session.tokens.refreshToken !== event.usedRefreshToken) {
    return session;
  }
  return event.type === 'refreshed'
    ? { ...session, tokens: event.tokens }
    : { status: 'expired', userId: session.userId };
}

export function createTokens(response: TokenResponse): Tokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token,
    receivedAt: Date.now(),
    lifetimeMs: response.expires_in * 1000,
  };
}

const USABLE_SHARE_OF_LIFETIME = 0.8;

/** Judges by the token's age, not its `exp`, so a wrong device clock makes no difference. */
export function getFreshAccessToken(tokens: Tokens, deviceTime: number): string | null {
  const ageMs = deviceTime - tokens.receivedAt;
  const isFresh = ageMs >= 0 && ageMs < tokens.lifetimeMs * USABLE_SHARE_OF_LIFETIME;
  return isFresh ? tokens.accessToken : null;
}
