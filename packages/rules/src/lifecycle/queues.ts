import type { Status, Target } from '../vocabulary';
import type { ObservationFacts } from './observations';

export type Queue = 'new' | 'answered' | 'waiting' | 'supervisor';

interface QueueFacts {
  status: Status;
  editableFields: readonly Target[];
  observations: readonly ObservationFacts[];
  revisions: readonly unknown[];
  /** Until when the case waits for the applicant; null once they act or that time has passed. */
  awaitedUntil: string | null;
}

/** Every undecided case is in a queue, and so is an accepted one while it has unlocked fields. */
export function getQueue(request: QueueFacts): Queue | null {
  const isAwaited = request.awaitedUntil !== null;
  switch (request.status) {
    case 'submitted':
      return 'new';
    case 'in_review':
      if (isAwaited) return 'waiting';
      return hasApplicantActed(request) ? 'answered' : 'new';
    case 'observed':
      return isAwaited ? 'waiting' : 'supervisor';
    case 'accepted':
      if (request.editableFields.length === 0) return null;
      return isAwaited ? 'waiting' : 'supervisor';
    default:
      return null;
  }
}

function hasApplicantActed({ observations, revisions }: QueueFacts): boolean {
  return revisions.length > 0 || observations.some(({ answeredAt }) => answeredAt !== null);
}
