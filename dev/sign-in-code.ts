import type { CaughtMail } from './stand-ins/mail-catcher';

/** Returns the one-time code of a sign-in message, or undefined for any other message. */
export function findSignInCode({ subject }: Pick<CaughtMail, 'subject'>): string | undefined {
  return /^\d{6}\b/.exec(subject)?.[0];
}
