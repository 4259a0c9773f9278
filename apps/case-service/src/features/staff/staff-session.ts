import { randomUUID } from 'node:crypto';
import type { StaffMember, StaffSession } from '@voter/contract';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { signAccessToken } from '../../infra/credentials/access-token';
import type { Database } from '../../infra/database/database';
import { runTransaction } from '../../infra/database/transaction';
import type { Call, StaffPrincipal } from '../../infra/http/principal';
import { recordAudit } from '../audit/audit-store';
import { deleteSession, extendSession, findLiveSession, insertSession } from './session-store';

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_SESSION_MS = 12 * HOUR_MS;
/** Each extension adds this margin, so that a busy session is written only once in that time. */
const EXTENSION_MARGIN_MS = 30_000;

export async function startStaffSession(
  collaborators: Pick<Collaborators, 'clock' | 'sealer' | 'settings'>,
  transaction: Database,
  staff: StaffMember,
  action: 'staff_joined' | 'staff_signed_in',
): Promise<StaffSession> {
  const { id: staffId, role } = staff;
  const sessionId = randomUUID();
  const idleExpiresAt = addMilliseconds(new Date(), IDLE_TIMEOUT_MS);
  await insertSession(transaction, { id: sessionId, staffId, idleExpiresAt });

  const actor = { kind: 'staff', staffId, role, sessionId } as const;
  await recordAudit(transaction, { actor, now: collaborators.clock.now() }, { action });

  const accessToken = signAccessToken(
    collaborators,
    { sub: staffId, staff_session_id: sessionId },
    MAX_SESSION_MS,
  );
  return { accessToken, idleTimeoutSeconds: IDLE_TIMEOUT_MS / 1000, staff };
}

/** Reads the member on every call, so that disabling them or changing their role acts at once. */
export async function resumeStaffSession(
  { database }: Pick<Collaborators, 'database'>,
  sessionId: string,
): Promise<StaffPrincipal | null> {
  const now = new Date();
  const session = await findLiveSession(database, sessionId, now);
  if (!session) return null;

  const idleExpiresAt = addMilliseconds(now, IDLE_TIMEOUT_MS);
  if (session.idleExpiresAt < idleExpiresAt) {
    await extendSession(database, sessionId, addMilliseconds(idleExpiresAt, EXTENSION_MARGIN_MS));
  }
  return { kind: 'staff', staffId: session.staffId, role: session.role, sessionId };
}

export function endStaffSession(
  { database }: Pick<Collaborators, 'database'>,
  call: Call<StaffPrincipal>,
): Promise<null> {
  return runTransaction(database, async (transaction) => {
    await deleteSession(transaction, call.actor.sessionId);
    await recordAudit(transaction, call, { action: 'staff_signed_out' });
    return null;
  });
}
