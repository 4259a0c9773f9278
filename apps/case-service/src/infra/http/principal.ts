import type { StaffRole } from '@voter/rules';

export interface ApplicantPrincipal {
  kind: 'applicant';
  accountId: string;
}

export interface StaffPrincipal {
  kind: 'staff';
  staffId: string;
  role: StaffRole;
  sessionId: string;
}

export type Principal = ApplicantPrincipal | StaffPrincipal;

/** Who causes a change. The system is a job or an operator's command. */
export type Actor = Principal | { kind: 'system' };

/** Who asks for a use case, and when. */
export interface Call<Caller = Actor> {
  actor: Caller;
  /** The service's clock when the call arrived. It decides every deadline. */
  now: Date;
  /** A keyed hash of the Idempotency-Key header with the caller, route and body; null if a repeat cannot be told. */
  idempotencyKey: Buffer | null;
}

export function createSystemCall(now: Date): Call {
  return { actor: { kind: 'system' }, now, idempotencyKey: null };
}

export function getPrincipalId(principal: Principal): string {
  return principal.kind === 'staff' ? principal.staffId : principal.accountId;
}
