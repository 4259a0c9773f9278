import { randomUUID } from 'node:crypto';
import type { BodyOf, Case, ProblemError } from '@voter/contract';
import { getAnswerDeadline, getDefaultDueAt, getEarliestDueAt, tidyNote } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { getNextStatus, type StoredObservation } from '../requests/stored-request';
import { actOnCase } from './act-on-case';
import { resolveAnswered } from './decisions';
import type { StaffCall } from './staff-call';

type Body = BodyOf<'POST /review/requests/:id/observations'>;

export function raiseObservations(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { version, observations }: Body,
): Promise<Case | Refusal> {
  const { actor, now } = call;
  const raised = observations.map((input) => createObservation(input, now));

  return actOnCase(
    collaborators,
    call,
    { requestId, action: 'observe', version },
    ({ request }) => {
      const errors = findDeadlineErrors(raised, now);
      if (errors.length > 0) return refuse('invalid', { errors });
      return {
        updates: {
          status: getNextStatus(request, 'observe'),
          observations: [...resolveAnswered(request.observations), ...raised],
          editableFields: [...new Set(raised.map(({ target }) => target))],
          awaitedUntil: getAnswerDeadline(raised),
          // The claim expires at once, so that any reviewer can take the answer.
          claim: { staffId: actor.staffId, expiresAt: now.toISOString() },
        },
        auditAction: 'case_observed',
        notice: 'observed',
      };
    },
  );
}

export function createObservation(
  input: Body['observations'][number],
  now: Date,
): StoredObservation {
  return {
    id: randomUUID(),
    target: input.target,
    reasonCode: input.reasonCode,
    note: tidyNote(input.message),
    raisedAt: now.toISOString(),
    dueAt: new Date(input.dueAt ?? getDefaultDueAt(now)).toISOString(),
    state: 'open',
    reply: null,
    answeredAt: null,
  };
}

function findDeadlineErrors(observations: StoredObservation[], now: Date): ProblemError[] {
  return observations.flatMap(({ dueAt }, index) =>
    new Date(dueAt) < getEarliestDueAt(now)
      ? [{ path: `observations.${index}.dueAt`, code: 'too_soon' }]
      : [],
  );
}
