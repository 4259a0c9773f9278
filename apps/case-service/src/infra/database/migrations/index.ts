import { foundation } from './001-foundation';
import { elections } from './002-elections';
import { accounts } from './003-accounts';
import { requests } from './004-requests';
import { audit } from './005-audit';
import { uploads } from './006-uploads';
import { signIn } from './008-sign-in';
import { staff } from './009-staff';
import { notices } from './010-notices';
import { review } from './011-review';
import { lists } from './012-lists';
import { tallies } from './013-tallies';

/** Applied in order of name. A released migration never changes: add a new one. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-elections': elections,
  '003-accounts': accounts,
  '004-requests': requests,
  '005-audit': audit,
  '006-uploads': uploads,
  '008-sign-in': signIn,
  '009-staff': staff,
  '010-notices': notices,
  '011-review': review,
  '012-lists': lists,
  '013-tallies': tallies,
};
