import type { Election, ElectionDefinition, ManagedElection, ProblemError } from '@voter/contract';
import { findElectionErrors, tidyText } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { upsertElection } from './election-store';

/** Creates the election `id`, or replaces its definition. */
export async function saveElection(
  { database, elections }: Pick<Collaborators, 'database' | 'elections'>,
  call: Call,
  id: string,
  definition: ElectionDefinition,
): Promise<ManagedElection | Refusal> {
  const { name, electionDate, minValidityYear, privacyNotice } = definition;
  const election: Election = {
    ...definition,
    id,
    name: tidyText(name),
    minValidityYear: minValidityYear ?? Number(electionDate.slice(0, 4)),
    privacyNotice: { ...privacyNotice, version: tidyText(privacyNotice.version) },
  };
  const errors = [...findElectionErrors(election), ...findTimeZoneErrors(election.timeZone)];
  if (errors.length > 0) return refuse('invalid', { errors });

  await writeOnce(database, call.idempotencyKey, async (transaction) => {
    await upsertElection(transaction, election);
    await recordAudit(transaction, call, { action: 'election_saved', subjectId: id });
    return null;
  });
  elections.invalidate();
  return elections.getElection(id);
}

function findTimeZoneErrors(timeZone: string): ProblemError[] {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return [];
  } catch {
    return [{ path: 'timeZone', code: 'invalid_choice' }];
  }
}
