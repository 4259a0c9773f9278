import type { ManagedElection } from '@voter/contract';
import { addMilliseconds, DAY_MS, listOpenModalities, modalities } from '@voter/rules';
import type { ElectionTerms } from '@voter/rules';
import type { Collaborators } from '../../apps/case-service/src/collaborators';
import { makeElectionCurrent } from '../../apps/case-service/src/features/elections/make-election-current';
import { saveElection } from '../../apps/case-service/src/features/elections/save-election';
import { createSystemCall } from '../../apps/case-service/src/infra/http/principal';
import { throwIfRefused } from '../throw-if-refused';
import { buildDemoElection } from './election';

const DEMO_ELECTION_ID = '00000000-de00-4000-8000-000000000001';

/** Leaves room to move the clock past an observation's deadline. */
const MIN_OPEN_DAYS = 30;

/** Creates the demo election, or renews one that an earlier run left closed or about to close. */
export async function seedElection(
  collaborators: Pick<Collaborators, 'clock' | 'database' | 'elections'>,
): Promise<ManagedElection> {
  const { clock, elections } = collaborators;
  const call = createSystemCall(clock.now());
  const existing = await elections.findElection(DEMO_ELECTION_ID);
  if (!existing || !staysOpen(existing, call.now)) {
    const election = buildDemoElection(call.now);
    throwIfRefused(await saveElection(collaborators, call, DEMO_ELECTION_ID, election));
  }
  if (!(await elections.findCurrentElection())) {
    throwIfRefused(await makeElectionCurrent(collaborators, call, DEMO_ELECTION_ID));
  }
  return elections.getElection(DEMO_ELECTION_ID);
}

function staysOpen(election: ElectionTerms, now: Date): boolean {
  return [now, addMilliseconds(now, MIN_OPEN_DAYS * DAY_MS)].every(
    (instant) => listOpenModalities(election, instant).length === modalities.length,
  );
}
