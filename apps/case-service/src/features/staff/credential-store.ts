import type { Locale } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';

/** A member has either an open invitation or a password. */
interface Secrets {
  authenticatorSecret: string;
  invitation: { token: string; expiresAt: string } | null;
  passwordHash: string | null;
}

interface StaffCredentials extends Secrets {
  staffId: string;
  isDisabled: boolean;
  locale: Locale;
}

type CredentialKey = { staffId: string } | { email: string } | { invitationToken: string };

export async function findCredentials(
  database: Database,
  sealer: Sealer,
  key: CredentialKey,
): Promise<StaffCredentials | null> {
  const row = await database
    .selectFrom('staff_credentials')
    .innerJoin('staff', 'id', 'staff_id')
    .select(['id as staffId', 'is_disabled as isDisabled', 'locale', 'sealed_secrets as sealed'])
    .where((compare) => {
      if ('staffId' in key) return compare('staff_id', '=', key.staffId);
      if ('email' in key) return compare('email_hash', '=', sealer.hash('staff-email', key.email));
      return compare('invitation_hash', '=', sealer.hash('invitation', key.invitationToken));
    })
    // In a transaction, this keeps two callers from accepting one invitation.
    .forUpdate('staff_credentials')
    .executeTakeFirst();
  if (!row) return null;
  const { sealed, ...member } = row;
  return { ...member, ...(await sealer.openJson<Secrets>(`staff-secrets:${row.staffId}`, sealed)) };
}

/** Replaces all of a member's credentials. An invitation goes in the outbox. */
export async function saveCredentials(
  database: Database,
  sealer: Sealer,
  { id, email }: { id: string; email: string },
  secrets: Secrets,
): Promise<void> {
  const columns = {
    email_hash: sealer.hash('staff-email', email),
    sealed_secrets: sealer.sealJson(`staff-secrets:${id}`, secrets),
    invitation_hash: secrets.invitation && sealer.hash('invitation', secrets.invitation.token),
    invitation_due_at: secrets.invitation && sql<Date>`now()`,
    used_code_step: 0,
  };
  await database
    .insertInto('staff_credentials')
    .values({ staff_id: id, ...columns })
    .onConflict((conflict) => conflict.column('staff_id').doUpdateSet(columns))
    .execute();
}

/** Gives false if a code of this or a later step was used, or the member has just been reset. */
export async function consumeCodeStep(
  database: Database,
  staffId: string,
  step: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('staff_credentials')
    .set({ used_code_step: step })
    .where('staff_id', '=', staffId)
    .where('used_code_step', '<', step)
    .where('invitation_hash', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
