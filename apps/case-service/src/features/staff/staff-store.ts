import type { StaffMember } from '@voter/contract';
import type { Locale, StaffRole } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';

type Profile = Pick<StaffMember, 'name' | 'email'>;

/** Serializes changes to the staff, so that a rule over all of them can be checked. */
export async function lockStaff(transaction: Database): Promise<void> {
  await sql`lock table staff in share row exclusive mode`.execute(transaction);
}

/** Creates the member, or replaces their profile and role. */
export async function saveStaffMember(
  database: Database,
  sealer: Sealer,
  { id, name, email, role, locale }: Omit<StaffMember, 'state'> & { locale: Locale },
): Promise<void> {
  const columns = { role, locale, sealed_profile: sealer.sealJson(`staff:${id}`, { name, email }) };
  await database
    .insertInto('staff')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function saveStaffAccess(
  database: Database,
  id: string,
  { role, isDisabled }: { role: StaffRole; isDisabled: boolean },
): Promise<void> {
  await database
    .updateTable('staff')
    .set({ role, is_disabled: isDisabled })
    .where('id', '=', id)
    .execute();
}

/** Oldest first. Without `ids`, gives everyone. */
export async function listStaffMembers(
  database: Database,
  sealer: Sealer,
  ids?: string[],
): Promise<StaffMember[]> {
  const rows = await database
    .selectFrom('staff')
    .leftJoin('staff_credentials', 'staff_id', 'id')
    .select(['id', 'role', 'is_disabled', 'sealed_profile', 'invitation_hash'])
    .$if(ids !== undefined, (query) => query.where('id', '=', sql<string>`any(${ids})`))
    .orderBy('created_at')
    .execute();
  return Promise.all(
    rows.map(async ({ id, role, ...row }): Promise<StaffMember> => {
      const { name, email } = await sealer.openJson<Profile>(`staff:${id}`, row.sealed_profile);
      const enabledState = row.invitation_hash ? 'invited' : 'active';
      return { id, name, email, role, state: row.is_disabled ? 'disabled' : enabledState };
    }),
  );
}
