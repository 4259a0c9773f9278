import type { ManagedElection } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { setCurrentElection } from './election-store';

export async function makeElectionCurrent(
  { database, elections }: Pick<Collaborators, 'database' | 'elections'>,
  call: Call,
  id: string,
): Promise<ManagedElection | Refusal> {
  const refusal = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    if (!(await setCurrentElection(transaction, id))) return refuse('not_found');
    await recordAudit(transaction, call, { action: 'election_made_current', subjectId: id });
    return null;
  });
  if (refusal) return refusal;
  elections.invalidate();
  return elections.getElection(id);
}
