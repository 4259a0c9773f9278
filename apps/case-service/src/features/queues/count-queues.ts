import type { QueueName } from '@voter/contract';
import type { Queue } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { sumQueueTallies } from '../dashboard/tally-store';
import type { StaffCall } from '../review/staff-call';
import { listLiveClaims } from './queue-store';

export async function countQueues(
  { database }: Pick<Collaborators, 'database'>,
  { actor, now }: StaffCall,
): Promise<Record<QueueName, number>> {
  const [totals, claims] = await Promise.all([
    sumQueueTallies(database),
    listLiveClaims(database, now),
  ]);

  function countUnclaimed(queue: Queue): number {
    const claimedCount = claims.filter((claim) => claim.queue === queue).length;
    // A decision can commit between the two reads.
    return Math.max(0, (totals.get(queue) ?? 0) - claimedCount);
  }

  return {
    new: countUnclaimed('new'),
    answered: countUnclaimed('answered'),
    mine: claims.filter(({ staffId }) => staffId === actor.staffId).length,
    waiting: countUnclaimed('waiting'),
    supervisor: countUnclaimed('supervisor'),
  };
}
