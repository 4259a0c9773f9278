import type { Status } from '@voter/rules';
import type { RequestOwner } from './admission-store';

/** Gives null for another account's request. An id without an owner is a new draft. */
export function getOwnStatus(owner: RequestOwner | null, accountId: string): Status | null {
  if (!owner) return 'draft';
  return owner.accountId === accountId ? owner.status : null;
}
