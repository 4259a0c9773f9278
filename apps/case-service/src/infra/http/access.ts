import { includesRole, type StaffRole } from '@voter/rules';
import { refuse, type Refusal } from '../refusal';
import type { Principal } from './principal';

/** A staff role also admits the roles above it. */
export type Access = 'public' | 'applicant' | StaffRole;

export interface AccessPolicy<RouteAccess extends Access = Access> {
  access: RouteAccess;
  /**
   * What an applicant's account must satisfy; `exists` by default, since a token outlives erasure.
   * With `in-use-case`, the use case checks it in its own statement, which saves a round trip.
   */
  accountCheck?: 'exists' | 'consent' | 'in-use-case';
}

export interface AccessControl {
  /** Gives null for a token that is not valid. */
  authenticate: (bearerToken: string) => Promise<Principal | null>;
  checkAccount: (accountId: string, check: 'exists' | 'consent') => Promise<Refusal | null>;
}

/** Gives the caller, which is null on a public route. */
export async function authorizeCaller(
  { authenticate, checkAccount }: AccessControl,
  { access, accountCheck = 'exists' }: AccessPolicy,
  authorizationHeader = '',
): Promise<Principal | null | Refusal> {
  if (access === 'public') return null;

  const bearerToken = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  const principal = bearerToken ? await authenticate(bearerToken) : null;
  if (!principal) return refuse('unauthenticated');

  if (access !== 'applicant') {
    const hasRole = principal.kind === 'staff' && includesRole(principal.role, access);
    return hasRole ? principal : refuse('forbidden');
  }
  if (principal.kind !== 'applicant') return refuse('forbidden');
  if (accountCheck === 'in-use-case') return principal;
  return (await checkAccount(principal.accountId, accountCheck)) ?? principal;
}
