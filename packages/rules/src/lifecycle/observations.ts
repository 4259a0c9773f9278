import { DAY_MS, HOUR_MS, addMilliseconds, hasPassed } from '../durations';
import type { Target } from '../vocabulary';
import { isCurable, type ObservationReason, type ReasonCode } from './reasons';

export const observationStates = ['open', 'answered', 'resolved'] as const;
export type ObservationState = (typeof observationStates)[number];

/** The part of an observation that rules depend on. */
export interface ObservationFacts {
  id: string;
  target: Target;
  reasonCode: ObservationReason;
  state: ObservationState;
  dueAt: string;
  /** Stays null on an observation that was withdrawn. */
  answeredAt: string | null;
}

export interface Answers {
  changedTargets: readonly Target[];
  /** Each `reply` must be tidy. */
  replies: readonly { observationId: string; reply: string | null }[];
}

export const DEFAULT_DUE_DAYS = 10;
export const MIN_DUE_DAYS = 5;
const MIN_NOTICE_DAYS = 4;
/** Hours before the deadline, in descending order. */
export const REMINDER_HOURS = [72, 24];

export function getDefaultDueAt(now: Date): Date {
  return addMilliseconds(now, DEFAULT_DUE_DAYS * DAY_MS);
}

export function getEarliestDueAt(now: Date): Date {
  return addMilliseconds(now, MIN_DUE_DAYS * DAY_MS);
}

export function listReminderTimes(dueAt: string): Date[] {
  return REMINDER_HOURS.map((hours) => addMilliseconds(new Date(dueAt), -hours * HOUR_MS));
}

export function listOpenObservations<Observation extends ObservationFacts>(
  observations: readonly Observation[],
): Observation[] {
  return observations.filter((observation) => observation.state === 'open');
}

/** Answers are sent together, so the earliest open deadline binds. Null when none is open. */
export function getAnswerDeadline(observations: readonly ObservationFacts[]): string | null {
  const deadlines = listOpenObservations(observations).map((observation) => observation.dueAt);
  return deadlines.sort((first, second) => Date.parse(first) - Date.parse(second))[0] ?? null;
}

export function isOverdue(observations: readonly ObservationFacts[], now: Date): boolean {
  const deadline = getAnswerDeadline(observations);
  return deadline !== null && hasPassed(deadline, now);
}

/** An answer is a correction of the observed target, a reply, or both. */
export function listUnanswered<Observation extends ObservationFacts>(
  observations: readonly Observation[],
  { changedTargets, replies }: Answers,
): Observation[] {
  return listOpenObservations(observations).filter(
    ({ id, target }) =>
      !changedTargets.includes(target) &&
      !replies.some(({ observationId, reply }) => observationId === id && reply),
  );
}

/** `mailedAt` is when the mail server accepted the notice, or null if it never did. */
export function wasNotifiedInTime(dueAt: string, mailedAt: Date | null): boolean {
  return mailedAt !== null && Date.parse(dueAt) - mailedAt.getTime() >= MIN_NOTICE_DAYS * DAY_MS;
}

/** No rejection without a chance to fix. A withdrawn observation does not count as a chance. */
export function canRejectFor(
  reasonCode: ReasonCode,
  observations: readonly ObservationFacts[],
  now: Date,
): boolean {
  if (reasonCode === 'unanswered') return isOverdue(observations, now);
  if (!isCurable(reasonCode)) return true;
  const raised = observations.filter((observation) => observation.reasonCode === reasonCode);
  return raised.some((observation) => observation.answeredAt !== null) || isOverdue(raised, now);
}
