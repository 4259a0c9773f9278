import type { StaffRole } from '@voter/rules';
import type { Database } from '../../infra/database/database';
import { deleteExpiredRows } from '../../infra/database/expiry-store';

interface Session {
  id: string;
  staffId: string;
  idleExpiresAt: Date;
}

export async function insertSession(
  database: Database,
  { id, staffId, idleExpiresAt }: Session,
): Promise<void> {
  await database
    .insertInto('staff_sessions')
    .values({ id, staff_id: staffId, idle_expires_at: idleExpiresAt })
    .execute();
}

export function findLiveSession(
  database: Database,
  id: string,
  now: Date,
): Promise<(Session & { role: StaffRole }) | undefined> {
  return database
    .selectFrom('staff_sessions')
    .innerJoin('staff', 'staff.id', 'staff_id')
    .select([
      'staff_sessions.id',
      'staff_id as staffId',
      'idle_expires_at as idleExpiresAt',
      'role',
    ])
    .where('staff_sessions.id', '=', id)
    .where('idle_expires_at', '>', now)
    .where('is_disabled', '=', false)
    .executeTakeFirst();
}

export async function extendSession(
  database: Database,
  id: string,
  idleExpiresAt: Date,
): Promise<void> {
  await database
    .updateTable('staff_sessions')
    .set({ idle_expires_at: idleExpiresAt })
    .where('id', '=', id)
    .execute();
}

export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.deleteFrom('staff_sessions').where('id', '=', id).execute();
}

export async function deleteMemberSessions(database: Database, staffId: string): Promise<void> {
  await database.deleteFrom('staff_sessions').where('staff_id', '=', staffId).execute();
}

export async function deleteIdleSessions(database: Database, now: Date): Promise<void> {
  await deleteExpiredRows(database, 'staff_sessions', 'idle_expires_at', now);
}
