import type { Status } from '../vocabulary';

export type Action =
  | 'submit'
  | 'edit'
  | 'respond'
  | 'cancel'
  | 'claim'
  | 'observe'
  | 'unlock'
  | 'accept'
  | 'reject'
  | 'extend'
  | 'withdraw'
  | 'revoke'
  | 'expire';

/** The holder is the reviewer who has the claim; the system is the job for overdue observations. */
export type Actor = 'applicant' | 'reviewer' | 'holder' | 'supervisor' | 'system';

export interface Transition {
  actor: Actor;
  to: Status;
}

/** Drives both the buttons on every screen and the guards in the service. */
const statusTable: Record<Status, Partial<Record<Action, Transition>>> = {
  draft: {
    submit: { actor: 'applicant', to: 'submitted' },
  },
  submitted: {
    // No field is unlocked before a claim, so an edit is refused as `field_locked`.
    edit: { actor: 'applicant', to: 'submitted' },
    cancel: { actor: 'applicant', to: 'cancelled' },
    claim: { actor: 'reviewer', to: 'in_review' },
  },
  in_review: {
    edit: { actor: 'applicant', to: 'in_review' },
    cancel: { actor: 'applicant', to: 'cancelled' },
    claim: { actor: 'reviewer', to: 'in_review' },
    observe: { actor: 'holder', to: 'observed' },
    unlock: { actor: 'holder', to: 'in_review' },
    accept: { actor: 'holder', to: 'accepted' },
    reject: { actor: 'holder', to: 'rejected' },
  },
  observed: {
    respond: { actor: 'applicant', to: 'in_review' },
    cancel: { actor: 'applicant', to: 'cancelled' },
    extend: { actor: 'supervisor', to: 'observed' },
    withdraw: { actor: 'supervisor', to: 'in_review' },
    reject: { actor: 'supervisor', to: 'rejected' },
    expire: { actor: 'system', to: 'rejected' },
  },
  accepted: {
    edit: { actor: 'applicant', to: 'accepted' },
    cancel: { actor: 'applicant', to: 'cancelled' },
    unlock: { actor: 'supervisor', to: 'accepted' },
    revoke: { actor: 'supervisor', to: 'rejected' },
  },
  rejected: {},
  cancelled: {},
};

export function findTransition(status: Status, action: Action): Transition | undefined {
  return statusTable[status][action];
}

/** An account holds at most one active request per election. An accepted request is active. */
export function isActive(status: Status): boolean {
  return Object.keys(statusTable[status]).length > 0;
}

export function isUndecided(status: Status): boolean {
  return status === 'submitted' || status === 'in_review' || status === 'observed';
}
