import { DAY_MS, HOUR_MS, MINUTE_MS } from '@voter/rules';

// Credentials expire on real time, never on the clock that decides the election's deadlines.

export const CODE_LIFETIME_MINUTES = 10;

export const lifetimeSeconds = {
  accessToken: (5 * MINUTE_MS) / 1000,
  /** Long enough for Android to restart an app that it closed during sign-in. */
  authorizationCode: (10 * MINUTE_MS) / 1000,
  signInAttempt: HOUR_MS / 1000,
  idleWebSession: DAY_MS / 1000,
  idlePhoneSession: (30 * DAY_MS) / 1000,
  session: (180 * DAY_MS) / 1000,
};
