import type { Collaborators } from '../../collaborators';
import type { Sweep } from '../../infra/jobs/job';
import { mergeTallyDeltas } from './tally-store';

export const tallyMerge: Sweep<Pick<Collaborators, 'database'>> = {
  name: 'merge-tallies',
  intervalMs: 2000,
  run: ({ database }) => mergeTallyDeltas(database),
};
