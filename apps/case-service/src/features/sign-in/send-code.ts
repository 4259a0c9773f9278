import { randomInt } from 'node:crypto';
import {
  addMilliseconds,
  checkEmail,
  MINUTE_MS,
  ONE_TIME_CODE_LENGTH,
  tidyEmail,
} from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { chargeAttempt, refundAttempt } from '../../infra/credentials/attempt-limits';
import { getAttempt, saveChallenge, type Challenge } from './attempt-store';
import { composeCodeMail } from './code-mail';
import { CODE_LIFETIME_MINUTES } from './lifetimes';
import type { SignInCall } from './sign-in-call';
import type { SignInRefusal } from './sign-in-refusal';

/**
 * E-mails a new code, which replaces the attempt's previous one. It never looks for an account, so
 * neither its result nor its timing can reveal one.
 */
export async function sendCode(
  collaborators: Pick<Collaborators, 'database' | 'mailer' | 'sealer'>,
  call: SignInCall,
  input: Pick<Challenge, 'email' | 'purpose'>,
): Promise<SignInRefusal | null> {
  const { database, mailer, sealer } = collaborators;
  const email = tidyEmail(input.email);
  if (checkEmail(email)) return 'invalid_email';

  const attempt = await getAttempt(database, sealer, call.attemptId);
  if (attempt.isExhausted) return 'tries_exhausted';
  const mailing = { kind: 'code-mail', email, ip: call.ip } as const;
  if (!(await chargeAttempt(collaborators, mailing))) return 'rate_limited';

  const code = generateCode();
  const expiresAt = addMilliseconds(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString();
  await saveChallenge(database, sealer, call, { email, code, expiresAt, purpose: input.purpose });

  // Sent directly, not through an outbox: the person is waiting, and must be told of a failure.
  const result = await mailer.sendMail(email, composeCodeMail(code, call.locale));
  if (result === 'sent') return null;

  await saveChallenge(database, sealer, call, attempt.challenge);
  if (result === 'refused') return 'mail_refused';
  await refundAttempt(collaborators, mailing);
  return 'mail_unavailable';
}

function generateCode(): string {
  return String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
}
