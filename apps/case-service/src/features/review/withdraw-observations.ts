import type { BodyOf, Case } from '@voter/contract';
import { getAnswerDeadline, listOpenObservations } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { getNextStatus, type StoredObservation } from '../requests/stored-request';
import { actOnCase } from './act-on-case';
import type { StaffCall } from './staff-call';

/** The case goes back to review once no observation is open. */
export function withdrawObservations(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { version, observationId }: BodyOf<'POST /review/requests/:id/withdraw'>,
): Promise<Case | Refusal> {
  const isWithdrawn = ({ id, state }: StoredObservation): boolean =>
    state === 'open' && (observationId === undefined || observationId === id);

  return actOnCase(
    collaborators,
    call,
    { requestId, action: 'withdraw', version },
    ({ request }) => {
      if (!request.observations.some(isWithdrawn)) {
        return refuse('invalid', { errors: [{ path: 'observationId', code: 'invalid_choice' }] });
      }
      const observations = request.observations.map((observation): StoredObservation =>
        isWithdrawn(observation) ? { ...observation, state: 'resolved' } : observation,
      );
      const stillOpen = listOpenObservations(observations);
      return {
        updates: {
          status: stillOpen.length > 0 ? request.status : getNextStatus(request, 'withdraw'),
          observations,
          editableFields: [...new Set(stillOpen.map(({ target }) => target))],
          awaitedUntil: getAnswerDeadline(stillOpen),
        },
        auditAction: 'observations_withdrawn',
        notice: 'withdrawn',
      };
    },
  );
}
