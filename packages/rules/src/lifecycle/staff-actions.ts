import { MINUTE_MS, hasPassed } from '../durations';
import { includesRole, type StaffRole } from '../staff-roles';
import type { Status } from '../vocabulary';
import { isOverdue, type ObservationFacts } from './observations';
import { findTransition } from './status-table';

export const staffActions = [
  'claim',
  'observe',
  'unlock',
  'accept',
  'reject',
  'extend',
  'withdraw',
  'revoke',
] as const;
export type StaffAction = (typeof staffActions)[number];

export type StaffRefusal = 'wrong_status' | 'forbidden' | 'claimed_by_other';

export const CLAIM_TIMEOUT_MS = 30 * MINUTE_MS;

/**
 * After `expiresAt` the case is back in its queue. Its last holder may still decide it, until
 * another reviewer claims it.
 */
export interface Claim {
  staffId: string;
  expiresAt: string;
}

export interface StaffContext {
  request: { status: Status; claim: Claim | null; observations: readonly ObservationFacts[] };
  staff: { id: string; role: StaffRole };
  now: Date;
}

export function isClaimLive(claim: Claim | null, now: Date): boolean {
  return claim !== null && !hasPassed(claim.expiresAt, now);
}

export function checkStaffAction(
  action: StaffAction,
  { request, staff, now }: StaffContext,
): StaffRefusal | null {
  const transition = findTransition(request.status, action);
  if (!transition) return 'wrong_status';

  const isAwaitingAnswer = request.status === 'observed' && !isOverdue(request.observations, now);
  if (action === 'reject' && isAwaitingAnswer) return 'wrong_status';

  const isHolder = request.claim?.staffId === staff.id;
  switch (transition.actor) {
    case 'reviewer':
      return isHolder || !isClaimLive(request.claim, now) ? null : 'claimed_by_other';
    case 'holder':
      return isHolder ? null : 'claimed_by_other';
    default:
      return includesRole(staff.role, 'supervisor') ? null : 'forbidden';
  }
}

export function listStaffActions(context: StaffContext): StaffAction[] {
  return staffActions.filter((action) => !checkStaffAction(action, context));
}

export function canReleaseClaim(claim: Claim, staff: StaffContext['staff']): boolean {
  return claim.staffId === staff.id || includesRole(staff.role, 'supervisor');
}
