import type { ListExport } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import { findStaffNames } from '../staff/find-staff-names';
import { listStoredExports } from './list-store';

export async function readExports(
  { database, elections, sealer }: Pick<Collaborators, 'database' | 'elections' | 'sealer'>,
  electionId: string,
): Promise<ListExport[] | Refusal> {
  if (!(await elections.findElection(electionId))) return refuse('not_found');
  const storedExports = await listStoredExports(database, electionId);
  const staffNames = await findStaffNames(
    database,
    sealer,
    storedExports.map(({ staffId }) => staffId),
  );
  return storedExports.map(({ number, modality, since, createdAt, staffId, rowCount }) => ({
    number,
    modality,
    since,
    createdAt: createdAt.toISOString(),
    staffName: staffNames.get(staffId) ?? '',
    rowCount,
  }));
}
