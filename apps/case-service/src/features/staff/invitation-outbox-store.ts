import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import { MAIL_TIMEOUT_MS } from '../../infra/mail/mailer';

/** After it, the invitation of a killed process is due again. */
const LEASE_MS = 1.5 * MAIL_TIMEOUT_MS;

interface DueInvitation {
  staffId: string;
  invitationHash: Buffer;
}

export async function leaseDueInvitation(database: Database): Promise<DueInvitation | undefined> {
  const { rows } = await sql<DueInvitation>`
    update staff_credentials set invitation_due_at = now() + ${LEASE_MS} * interval '1 ms'
    where staff_id = (
      select staff_id from staff_credentials where invitation_due_at <= now()
      order by invitation_due_at limit 1 for update skip locked
    )
    returning staff_id as "staffId", invitation_hash as "invitationHash"
  `.execute(database);
  return rows[0];
}

/** Matches the hash, so that an invitation issued during the lease stays due. */
export async function releaseInvitation(
  database: Database,
  { invitationHash }: DueInvitation,
  { isSettled }: { isSettled: boolean },
): Promise<void> {
  await database
    .updateTable('staff_credentials')
    .set({ invitation_due_at: isSettled ? null : sql`now()` })
    .where('invitation_hash', '=', invitationHash)
    .execute();
}
