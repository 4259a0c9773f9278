import { timingSafeEqual } from 'node:crypto';
import { hasPassed, isOneTimeCode, tidyCode, type Locale } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { chargeAttempt, refundAttempt } from '../../infra/credentials/attempt-limits';
import { createRowId } from '../../infra/database/row-id';
import { runTransaction } from '../../infra/database/transaction';
import { findOrCreateAccount } from '../accounts/account-store';
import { consumeTry, markChallengeMet, type Challenge } from './attempt-store';
import { findIdentity, insertIdentity, lockEmail } from './identity-store';
import type { SignInCall } from './sign-in-call';
import type { SignInRefusal } from './sign-in-refusal';

/** On success the attempt holds the account of `challenge.email`, which the first code creates. */
export async function verifyCode(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  { attemptId, ip, locale }: SignInCall,
  challenge: Challenge,
  typedCode: string,
): Promise<{ authUserId: string } | SignInRefusal> {
  const { database, sealer } = collaborators;
  const { email } = challenge;
  const code = tidyCode(typedCode);
  if (!isOneTimeCode(code)) return 'code_incomplete';
  if (hasPassed(challenge.expiresAt, new Date())) return 'code_expired';

  const guess = { kind: 'code-guess', email, ip } as const;
  if (!(await chargeAttempt(collaborators, guess))) return 'rate_limited';
  const remainingTries = await consumeTry(database, sealer, attemptId);
  if (remainingTries === null) {
    await refundAttempt(collaborators, guess);
    return 'tries_exhausted';
  }
  if (!timingSafeEqual(Buffer.from(code), Buffer.from(challenge.code))) {
    return remainingTries > 0 ? 'wrong_code' : 'tries_exhausted';
  }

  await refundAttempt(collaborators, guess);
  await refundAttempt(collaborators, { kind: 'code-mail', email, ip });
  const authUserId = await findOrCreateUser(collaborators, email, locale);
  await markChallengeMet(database, sealer, attemptId, authUserId);
  return { authUserId };
}

function findOrCreateUser(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  email: string,
  locale: Locale,
): Promise<string> {
  return runTransaction(database, async (transaction) => {
    await lockEmail(transaction, sealer, email);
    const identity = await findIdentity(transaction, sealer, email);
    if (identity) return identity.authUserId;

    const authUserId = createRowId();
    await findOrCreateAccount(transaction, sealer, { authUserId, email, locale });
    await insertIdentity(transaction, sealer, { authUserId, email });
    return authUserId;
  });
}
