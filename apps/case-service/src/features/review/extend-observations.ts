import type { BodyOf, Case } from '@voter/contract';
import { getAnswerDeadline, getEarliestDueAt } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import type { StoredObservation } from '../requests/stored-request';
import { actOnCase } from './act-on-case';
import type { StaffCall } from './staff-call';

/** Moves every open deadline that is earlier than `dueAt`. No deadline is ever shortened. */
export function extendObservations(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { version, dueAt }: BodyOf<'POST /review/requests/:id/extend'>,
): Promise<Case | Refusal> {
  const newDueAt = new Date(dueAt);
  const isExtended = (observation: StoredObservation): boolean =>
    observation.state === 'open' && new Date(observation.dueAt) < newDueAt;

  return actOnCase(collaborators, call, { requestId, action: 'extend', version }, ({ request }) => {
    if (newDueAt < getEarliestDueAt(call.now) || !request.observations.some(isExtended)) {
      return refuse('invalid', { errors: [{ path: 'dueAt', code: 'too_soon' }] });
    }
    const observations = request.observations.map((observation) =>
      isExtended(observation) ? { ...observation, dueAt: newDueAt.toISOString() } : observation,
    );
    return {
      updates: { observations, awaitedUntil: getAnswerDeadline(observations) },
      auditAction: 'observations_extended',
      notice: 'extended',
    };
  });
}
