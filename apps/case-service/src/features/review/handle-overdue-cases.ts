import { hasPassed, listOpenObservations, MINUTE_MS, wasNotifiedInTime } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { DatabaseUnavailableError } from '../../infra/database/connection';
import { createSystemCall } from '../../infra/http/principal';
import type { Sweep } from '../../infra/jobs/job';
import { findObservationMailTime } from '../notices/notice-store';
import { listOverdueIds } from '../queues/queue-store';
import { changeRequest, type ChangeContext, type Decision } from '../requests/change-request';
import { decideRejection } from './decisions';

export const overdueHandling: Sweep<
  Pick<Collaborators, 'clock' | 'database' | 'elections' | 'logger' | 'sealer'>
> = {
  name: 'handle-overdue-cases',
  intervalMs: MINUTE_MS,
  async run(collaborators, signal) {
    const { clock, database, logger } = collaborators;
    for (const requestId of await listOverdueIds(database, clock.now())) {
      if (signal.aborted) return;
      try {
        await changeRequest(collaborators, createSystemCall(clock.now()), requestId, decideOverdue);
      } catch (error) {
        if (error instanceof DatabaseUnavailableError) throw error;
        // One faulty request must not hold up those after it.
        logger.error({ err: error, requestId }, 'Handling an overdue request failed');
      }
    }
  },
};

/** Rejects only an applicant who was told in time. Any other case goes back to staff. */
async function decideOverdue(context: ChangeContext): Promise<Decision> {
  const { request, now } = context;
  // An answer, an extension or another process may have come first.
  if (!request.awaitedUntil || !hasPassed(request.awaitedUntil, now)) return null;

  return (await hasMissedNotifiedDeadline(context))
    ? decideRejection(context, 'expire', { reasonCode: 'unanswered' })
    : { updates: { awaitedUntil: null }, auditAction: 'case_requeued', keepsVersion: true };
}

async function hasMissedNotifiedDeadline({
  request,
  now,
  transaction,
}: ChangeContext): Promise<boolean> {
  for (const { raisedAt, dueAt } of listOpenObservations(request.observations)) {
    const mailedAt = await findObservationMailTime(transaction, request.id, new Date(raisedAt));
    if (hasPassed(dueAt, now) && wasNotifiedInTime(dueAt, mailedAt)) return true;
  }
  return false;
}
