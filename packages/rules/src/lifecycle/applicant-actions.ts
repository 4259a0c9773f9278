import { hasPassed } from '../durations';
import type { ElectionTerms } from '../election';
import { isAbroad, type Modality, type Status, type Target } from '../vocabulary';
import { findTransition, isUndecided } from './status-table';

const applicantActions = ['respond', 'edit', 'cancel'] as const;
export type ApplicantAction = (typeof applicantActions)[number];

export type ApplicantRefusal = 'wrong_status' | 'cancel_closed' | 'field_locked';

export interface ApplicantContext {
  request: { status: Status; editableFields: readonly Target[] };
  election: Pick<ElectionTerms, 'cancelClosesAt'>;
  now: Date;
}

export function checkApplicantAction(
  action: ApplicantAction,
  { request, election, now }: ApplicantContext,
): ApplicantRefusal | null {
  if (!findTransition(request.status, action)) return 'wrong_status';
  if (action === 'cancel' && hasPassed(election.cancelClosesAt, now)) return 'cancel_closed';
  if (action === 'edit' && request.editableFields.length === 0) return 'field_locked';
  return null;
}

export function listApplicantActions(context: ApplicantContext): ApplicantAction[] {
  return applicantActions.filter((action) => !checkApplicantAction(action, context));
}

/** Erasing the account would leave the applicant unable to answer or cancel this request. */
export function blocksErasure(context: ApplicantContext): boolean {
  return isUndecided(context.request.status) || !checkApplicantAction('cancel', context);
}

export const cancelReasons = [
  'returning_to_mexico',
  'changing_modality',
  'wrong_data',
  'duplicate',
  'not_mine',
  'other',
] as const;
export type CancelReason = (typeof cancelReasons)[number];

export function listCancelReasons(modality: Modality): CancelReason[] {
  return cancelReasons.filter((reason) => reason !== 'returning_to_mexico' || isAbroad(modality));
}
