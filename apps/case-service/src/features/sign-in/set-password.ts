import { checkPassword, tidyPassword } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { hashPassword } from '../../infra/credentials/password-hash';
import { runTransaction } from '../../infra/database/transaction';
import { hasPassword, savePasswordHash } from './identity-store';
import { deleteUserRecords } from './provider/oidc-store';
import type { SignInRefusal } from './sign-in-refusal';

/** For a user who has just proved their address. Replacing a password ends their other sessions. */
export async function setPassword(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  authUserId: string,
  typedPassword: string,
): Promise<SignInRefusal | null> {
  const password = tidyPassword(typedPassword);
  const error = checkPassword(password);
  if (error) return error.code === 'too_long' ? 'password_too_long' : 'password_too_short';

  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    if (await hasPassword(transaction, authUserId))
      await deleteUserRecords(transaction, authUserId);
    await savePasswordHash(transaction, sealer, authUserId, passwordHash);
  });
  return null;
}
