import type { Election } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import { runTransaction } from '../../infra/database/transaction';
import type { Call } from '../../infra/http/principal';
import { recordAudit } from '../audit/audit-store';
import { deleteDueFiles, type DeletionCollaborators } from '../uploads/delete-files';
import { deleteRequestUploads } from '../uploads/deletion-store';
import {
  anonymizeRequests,
  clearCopiedPhones,
  countRetainedRecords,
  lockRetainedRequests,
  type RetainedRecords,
} from './retention-store';

export interface RetentionReport extends RetainedRecords {
  election: Election;
  isDue: boolean;
}

/**
 * Erases the personal data of every election past its retention date, and reports what each held.
 * It commits batch by batch, so an interrupted run is finished by the next.
 */
export async function applyRetention(
  collaborators: DeletionCollaborators & Pick<Collaborators, 'elections'>,
  call: Call,
  { isDryRun }: { isDryRun: boolean },
): Promise<RetentionReport[]> {
  const { database, elections } = collaborators;
  const reports: RetentionReport[] = [];
  for (const election of await elections.listElections()) {
    const isDue = isPastRetention(election, call.now);
    reports.push({ election, isDue, ...(await countRetainedRecords(database, election.id)) });
    if (isDue && !isDryRun) await eraseElection(database, call, election.id);
  }
  if (!isDryRun) await deleteDueFiles(collaborators);
  return reports;
}

function isPastRetention({ retentionDate, timeZone }: Election, now: Date): boolean {
  // The Swedish locale writes a date as YYYY-MM-DD.
  return now.toLocaleDateString('sv-SE', { timeZone }) > retentionDate;
}

async function eraseElection(database: Database, call: Call, electionId: string): Promise<void> {
  let lastId: string | undefined;
  do {
    lastId = await runTransaction(database, async (transaction) => {
      const ids = await lockRetainedRequests(transaction, electionId, lastId);
      if (ids.length === 0) return undefined;
      await clearCopiedPhones(transaction, ids);
      await anonymizeRequests(transaction, ids);
      await deleteRequestUploads(transaction, ids);
      await recordAudit(transaction, call, { action: 'election_erased', subjectId: electionId });
      return ids.at(-1);
    });
  } while (lastId);
}
