import type { BodyOf, VoterRequest } from '@voter/contract';
import {
  checkApplicantAction,
  listOpenObservations,
  listUnanswered,
  tidyNote,
  type Answers,
} from '@voter/rules';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest } from './change-request';
import { readRequest } from './read-requests';
import type { RequestCollaborators } from './request-collaborators';
import { reviseContent } from './revise-content';
import { getNextStatus, type StoredObservation } from './stored-request';

export async function answerObservations(
  collaborators: RequestCollaborators,
  call: Call<ApplicantPrincipal>,
  requestId: string,
  body: BodyOf<'POST /requests/:id/responses'>,
): Promise<VoterRequest | Refusal> {
  const replies = body.replies.map((entry) => ({ ...entry, reply: tidyNote(entry.reply) }));

  const result = await changeRequest(collaborators, call, requestId, async (context) => {
    const { request, now } = context;
    const refusalCode = checkApplicantAction('respond', context);
    if (refusalCode) return refuse(refusalCode);
    if (body.version !== request.version) return refuse('version_conflict');

    const revised = await reviseContent(context, body.changes);
    if (isRefusal(revised)) return revised;
    const refusal = checkAnswers(request.observations, { ...revised, replies });
    if (refusal) return refusal;

    return {
      updates: {
        ...revised.updates,
        status: getNextStatus(request, 'respond'),
        observations: request.observations.map((entry) => markAnswered(entry, replies, now)),
        editableFields: [],
        awaitedUntil: null,
      },
      auditAction: 'request_answered',
      notice: 'answered',
    };
  });
  return isRefusal(result) ? result : readRequest(collaborators, call.actor.accountId, requestId);
}

function checkAnswers(observations: StoredObservation[], answers: Answers): Refusal | null {
  const unanswered = listUnanswered(observations, answers);
  if (unanswered.length > 0) {
    const errors = unanswered.map(({ target }) => ({ path: target, code: 'unanswered' }));
    return refuse('unanswered_observations', { errors });
  }

  // A reply that matches no open observation, or a second reply to one, would be lost unseen.
  const awaitingIds = new Set(listOpenObservations(observations).map(({ id }) => id));
  for (const [index, { observationId }] of answers.replies.entries()) {
    if (!awaitingIds.has(observationId)) {
      const path = `replies.${index}.observationId`;
      return refuse('invalid', { errors: [{ path, code: 'invalid_choice' }] });
    }
    awaitingIds.delete(observationId);
  }
  return null;
}

function markAnswered(
  observation: StoredObservation,
  replies: Answers['replies'],
  now: Date,
): StoredObservation {
  if (observation.state !== 'open') return observation;
  const reply = replies.find(({ observationId }) => observationId === observation.id)?.reply;
  return { ...observation, state: 'answered', reply: reply ?? null, answeredAt: now.toISOString() };
}
