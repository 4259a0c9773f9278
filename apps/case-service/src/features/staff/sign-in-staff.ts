import type { BodyOf, StaffSession } from '@voter/contract';
import { tidyEmail, tidyPassword } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import {
  chargeAttempt,
  getRetryAfterSeconds,
  refundAttempt,
} from '../../infra/credentials/attempt-limits';
import { verifyPassword } from '../../infra/credentials/password-hash';
import { runTransaction } from '../../infra/database/transaction';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { findCodeStep } from './authenticator';
import { consumeCodeStep, findCredentials } from './credential-store';
import { readStaffMember } from './read-staff';
import { startStaffSession } from './staff-session';

/** The refusal never says whether the address, the password or the code was wrong. */
export async function signInStaff(
  collaborators: Pick<Collaborators, 'clock' | 'database' | 'sealer' | 'settings'>,
  ip: string,
  body: BodyOf<'POST /staff/session'>,
): Promise<StaffSession | Refusal> {
  const { database, sealer } = collaborators;
  const email = tidyEmail(body.email);
  const guess = { kind: 'staff-guess', email, ip } as const;
  if (!(await chargeAttempt(collaborators, guess))) {
    return refuse('rate_limited', { retryAfterSeconds: getRetryAfterSeconds(guess.kind) });
  }

  const credentials = await findCredentials(database, sealer, { email });
  const isPasswordCorrect = await verifyPassword(
    credentials?.passwordHash ?? null,
    tidyPassword(body.password),
  );
  if (!credentials || credentials.isDisabled || !isPasswordCorrect)
    return refuse('unauthenticated');
  const { staffId, authenticatorSecret } = credentials;
  const codeStep = findCodeStep(authenticatorSecret, body.code);
  if (codeStep === null) return refuse('unauthenticated');

  const session = await runTransaction(database, async (transaction) => {
    if (!(await consumeCodeStep(transaction, staffId, codeStep))) return refuse('unauthenticated');
    const member = await readStaffMember({ database: transaction, sealer }, staffId);
    if (isRefusal(member)) return member;
    return startStaffSession(collaborators, transaction, member, 'staff_signed_in');
  });
  if (!isRefusal(session)) await refundAttempt(collaborators, guess);
  return session;
}
