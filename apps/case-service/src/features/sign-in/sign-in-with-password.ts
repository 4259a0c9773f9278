import { checkEmail, tidyEmail, tidyPassword } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { chargeAttempt, refundAttempt } from '../../infra/credentials/attempt-limits';
import { verifyPassword } from '../../infra/credentials/password-hash';
import { findIdentity } from './identity-store';
import type { SignInCall } from './sign-in-call';
import type { SignInRefusal } from './sign-in-refusal';

/** An unknown address, an account without a password and a wrong password get the same refusal. */
export async function signInWithPassword(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  { ip }: SignInCall,
  input: { email: string; password: string },
): Promise<{ authUserId: string } | SignInRefusal> {
  const email = tidyEmail(input.email);
  const password = tidyPassword(input.password);
  if (checkEmail(email)) return 'invalid_email';
  if (!password) return 'password_required';

  const guess = { kind: 'password-guess', email, ip } as const;
  if (!(await chargeAttempt(collaborators, guess))) return 'rate_limited';
  const identity = await findIdentity(collaborators.database, collaborators.sealer, email);
  const isCorrect = await verifyPassword(identity?.passwordHash ?? null, password);
  if (!identity || !isCorrect) return 'wrong_password';

  await refundAttempt(collaborators, guess);
  return { authUserId: identity.authUserId };
}
