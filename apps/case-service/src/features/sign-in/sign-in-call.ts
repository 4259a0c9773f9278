import type { Locale } from '@voter/rules';

/** One call within a sign-in attempt, which is one authorization request in one browser. */
export interface SignInCall {
  attemptId: string;
  attemptExpiresAt: Date;
  locale: Locale;
  ip: string;
}
