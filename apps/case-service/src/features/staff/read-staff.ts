import type { StaffMember } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import { listStaffMembers } from './staff-store';

export function listStaff({
  database,
  sealer,
}: Pick<Collaborators, 'database' | 'sealer'>): Promise<StaffMember[]> {
  return listStaffMembers(database, sealer);
}

export async function readStaffMember(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  id: string,
): Promise<StaffMember | Refusal> {
  const [member] = await listStaffMembers(database, sealer, [id]);
  return member ?? refuse('not_found');
}
