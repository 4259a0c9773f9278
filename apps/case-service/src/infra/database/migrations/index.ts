import { foundation } from './001-foundation';
import { elections } from './002-elections';
import { accounts } from './003-accounts';
import { requests } from './004-requests';
import { audit } from './005-audit';

/** Applied in order of name. A released migration never changes: add a new one. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-elections': elections,
  '003-accounts': accounts,
  '004-requests': requests,
  '005-audit': audit,
};
