import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { listStaffMembers } from './staff-store';

/** Maps each of `staffIds` to that member's name. */
export async function findStaffNames(
  database: Database,
  sealer: Sealer,
  staffIds: string[],
): Promise<Map<string, string>> {
  const members = staffIds.length > 0 ? await listStaffMembers(database, sealer, staffIds) : [];
  return new Map(members.map(({ id, name }) => [id, name]));
}
