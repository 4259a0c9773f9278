import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';

/** How one e-mail address signs in to an account. */
interface Identity {
  authUserId: string;
  passwordHash: string | null;
}

export function hashIdentityEmail(sealer: Sealer, email: string): Buffer {
  return sealer.hash('identity-email', email);
}

export async function findIdentity(
  database: Database,
  sealer: Sealer,
  email: string,
): Promise<Identity | null> {
  const row = await database
    .selectFrom('identities')
    .select(['auth_user_id as authUserId', 'sealed_password_hash as sealed'])
    .where('email_hash', '=', hashIdentityEmail(sealer, email))
    .executeTakeFirst();
  if (!row) return null;
  const { authUserId, sealed } = row;
  const passwordHash = sealed && (await sealer.openJson<string>(`password:${authUserId}`, sealed));
  return { authUserId, passwordHash };
}

/** Serializes the first sign-ins of `email`, which has no row to lock yet. */
export async function lockEmail(
  transaction: Database,
  sealer: Sealer,
  email: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${hashIdentityEmail(sealer, email).readBigInt64BE()})`.execute(
    transaction,
  );
}

/** Does nothing if the account or the address already has an identity. */
export async function insertIdentity(
  database: Database,
  sealer: Sealer,
  { authUserId, email }: { authUserId: string; email: string },
): Promise<void> {
  await database
    .insertInto('identities')
    .values({ auth_user_id: authUserId, email_hash: hashIdentityEmail(sealer, email) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasPassword(database: Database, authUserId: string): Promise<boolean> {
  const row = await database
    .selectFrom('identities')
    .select('sealed_password_hash')
    .where('auth_user_id', '=', authUserId)
    .executeTakeFirst();
  return Boolean(row?.sealed_password_hash);
}

export async function savePasswordHash(
  database: Database,
  sealer: Sealer,
  authUserId: string,
  passwordHash: string,
): Promise<void> {
  await database
    .updateTable('identities')
    .set({ sealed_password_hash: sealer.sealJson(`password:${authUserId}`, passwordHash) })
    .where('auth_user_id', '=', authUserId)
    .execute();
}

export async function findAccountId(
  database: Database,
  authUserId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('accounts')
    .select('id')
    .where('auth_user_id', '=', authUserId)
    .executeTakeFirst();
  return row?.id ?? null;
}
