import { foundation } from './001-foundation';
import { elections } from './002-elections';
import { accounts } from './003-accounts';
import { requests } from './004-requests';
import { audit } from './005-audit';
import { uploads } from './006-uploads';
import { signIn } from './007-sign-in';
import { staff } from './008-staff';
import { notices } from './009-notices';
import { review } from './010-review';
import { lists } from './011-lists';
import { tallies } from './012-tallies';
import { batchedWrites } from './013-batched-writes';
import { reservations } from './014-reservations';
import { uploadCounters } from './015-upload-counters';

/** Applied in order of name. A released migration never changes: add a new one. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-elections': elections,
  '003-accounts': accounts,
  '004-requests': requests,
  '005-audit': audit,
  '006-uploads': uploads,
  '007-sign-in': signIn,
  '008-staff': staff,
  '009-notices': notices,
  '010-review': review,
  '011-lists': lists,
  '012-tallies': tallies,
  '013-batched-writes': batchedWrites,
  '014-reservations': reservations,
  '015-upload-counters': uploadCounters,
};
