import { randomUUID } from 'node:crypto';
import type { BodyOf, StaffMember } from '@voter/contract';
import { checkEmail, checkText, tidyEmail, tidyText, type Locale } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import type { Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { findCredentials } from './credential-store';
import { issueInvitation } from './issue-invitation';
import { readStaffMember } from './read-staff';
import { listStaffMembers, lockStaff, saveStaffAccess, saveStaffMember } from './staff-store';

type Invitee = BodyOf<'POST /admin/staff'>;

export async function inviteStaff(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  input: Invitee,
): Promise<StaffMember | Refusal> {
  const invitee = parseInvitee(input);
  if (isRefusal(invitee)) return invitee;
  const { email } = invitee;

  const staffId = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    await lockStaff(transaction);
    if (await findCredentials(transaction, sealer, { email })) return refuse('staff_exists');
    const id = randomUUID();
    await saveStaffMember(transaction, sealer, { id, ...invitee });
    await issueInvitation(transaction, sealer, { id, email });
    await recordAudit(transaction, call, { action: 'staff_invited', subjectId: id });
    return id;
  });
  return isRefusal(staffId) ? staffId : readStaffMember({ database, sealer }, staffId);
}

/**
 * Gives the invitation's token. An existing member is reset, enabled and made an admin, which
 * recovers a system whose only admin has lost their credentials. They keep their name and locale
 * unless `input` has new ones.
 */
export async function inviteAdmin(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  input: { email: string; name?: string; locale?: Locale },
): Promise<string | Refusal> {
  const email = tidyEmail(input.email);

  return runTransaction(database, async (transaction) => {
    await lockStaff(transaction);
    const credentials = await findCredentials(transaction, sealer, { email });
    const id = credentials?.staffId ?? randomUUID();
    const [existingMember] = await listStaffMembers(transaction, sealer, [id]);
    const invitee = parseInvitee({
      email,
      role: 'admin',
      name: input.name ?? existingMember?.name ?? email,
      locale: input.locale ?? credentials?.locale ?? 'es',
    });
    if (isRefusal(invitee)) return invitee;

    await saveStaffMember(transaction, sealer, { id, ...invitee });
    await saveStaffAccess(transaction, id, { role: invitee.role, isDisabled: false });
    await recordAudit(transaction, call, {
      action: credentials ? 'staff_reset' : 'staff_invited',
      subjectId: id,
    });
    return issueInvitation(transaction, sealer, { id, email });
  });
}

function parseInvitee(input: Invitee): Invitee | Refusal {
  const name = tidyText(input.name);
  const email = tidyEmail(input.email);
  const errors = Object.entries({ name: checkText(name), email: checkEmail(email) }).flatMap(
    ([path, error]) => (error ? [{ path, ...error }] : []),
  );
  return errors.length > 0 ? refuse('invalid', { errors }) : { ...input, name, email };
}
