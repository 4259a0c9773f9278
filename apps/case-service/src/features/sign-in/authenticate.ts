import type { Collaborators } from '../../collaborators';
import { createTokenVerifier } from '../../infra/credentials/access-token';
import type { AccessControl } from '../../infra/http/access';
import { resumeStaffSession } from '../staff/staff-session';

/** An applicant costs no query here: the route's `accountCheck` refuses an erased account. */
export function createAuthenticator(
  collaborators: Pick<Collaborators, 'database' | 'sealer' | 'settings'>,
): AccessControl['authenticate'] {
  const verifyToken = createTokenVerifier(collaborators);
  return async (bearerToken) => {
    const holder = verifyToken(bearerToken);
    if (!holder) return null;
    if ('account_id' in holder) return { kind: 'applicant', accountId: holder.account_id };
    return resumeStaffSession(collaborators, holder.staff_session_id);
  };
}
