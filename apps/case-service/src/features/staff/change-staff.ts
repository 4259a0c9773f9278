import type { BodyOf, StaffMember } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import type { Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { releaseClaims } from '../queues/queue-store';
import { issueInvitation } from './issue-invitation';
import { listStaff, readStaffMember } from './read-staff';
import { deleteMemberSessions } from './session-store';
import { lockStaff, saveStaffAccess } from './staff-store';

export function updateStaffMember(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  id: string,
  changes: BodyOf<'PATCH /admin/staff/:id'>,
): Promise<StaffMember | Refusal> {
  return changeStaffMember(collaborators, call, id, async (transaction, member) => {
    const wasDisabled = member.state === 'disabled';
    const { role = member.role, isDisabled = wasDisabled } = changes;
    if (role === member.role && isDisabled === wasDisabled) return;

    await saveStaffAccess(transaction, id, { role, isDisabled });
    if (isDisabled) {
      // Otherwise enabling the member again would revive their old sessions.
      await deleteMemberSessions(transaction, id);
      await releaseClaims(transaction, id);
    }
    await recordAudit(transaction, call, { action: 'staff_updated', subjectId: id });
  });
}

export function resetStaffMember(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  id: string,
): Promise<StaffMember | Refusal> {
  return changeStaffMember(collaborators, call, id, async (transaction, member) => {
    await issueInvitation(transaction, collaborators.sealer, member);
    await recordAudit(transaction, call, { action: 'staff_reset', subjectId: id });
  });
}

/** Runs `applyChange` in a transaction, which rolls back if it leaves no admin who can sign in. */
async function changeStaffMember(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  call: Call,
  id: string,
  applyChange: (transaction: Database, member: StaffMember) => Promise<void>,
): Promise<StaffMember | Refusal> {
  const refusal = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    await lockStaff(transaction);
    const member = await readStaffMember({ database: transaction, sealer }, id);
    if (isRefusal(member)) return member;
    await applyChange(transaction, member);

    const staff = await listStaff({ database: transaction, sealer });
    const hasAdmin = staff.some(({ role, state }) => role === 'admin' && state === 'active');
    return hasAdmin ? null : refuse('invalid', { errors: [{ path: 'id', code: 'last_admin' }] });
  });
  return refusal ?? readStaffMember({ database, sealer }, id);
}
