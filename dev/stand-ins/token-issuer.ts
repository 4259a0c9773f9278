import { createHash, randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, tidyEmail, type StaffRole } from '@voter/rules';
import type { Collaborators } from '../../apps/case-service/src/collaborators';
import { findOrCreateAccount } from '../../apps/case-service/src/features/accounts/account-store';
import { insertIdentity } from '../../apps/case-service/src/features/sign-in/identity-store';
import { insertSession } from '../../apps/case-service/src/features/staff/session-store';
import { saveStaffMember } from '../../apps/case-service/src/features/staff/staff-store';
import { signAccessToken } from '../../apps/case-service/src/infra/credentials/access-token';

export type IssuerCollaborators = Pick<Collaborators, 'database' | 'sealer' | 'settings'>;

interface TokenRequest {
  sub: string;
  email: string;
  role?: StaffRole;
  /** For staff. Default: `email`. */
  name?: string;
}

/** Skips sign-in: creates the account or member of staff of `sub`, and signs a one-hour token. */
export function issueToken(
  collaborators: IssuerCollaborators,
  request: TokenRequest,
): Promise<string> {
  const { role } = request;
  const email = tidyEmail(request.email);
  return role
    ? issueStaffToken(collaborators, { name: email, ...request, email, role })
    : issueApplicantToken(collaborators, { ...request, email });
}

async function issueApplicantToken(
  collaborators: IssuerCollaborators,
  { sub, email }: TokenRequest,
): Promise<string> {
  const { database, sealer } = collaborators;
  const user = { authUserId: sub, email };
  const accountId = await findOrCreateAccount(database, sealer, { ...user, locale: 'es' });
  // The hosted sign-in then opens the account of the first `sub` that had this address.
  await insertIdentity(database, sealer, user);
  return signAccessToken(collaborators, { sub, email, account_id: accountId }, HOUR_MS);
}

async function issueStaffToken(
  collaborators: IssuerCollaborators,
  { sub, ...member }: Required<TokenRequest>,
): Promise<string> {
  const { database, sealer } = collaborators;
  const staffId = deriveStaffId(sub);
  const sessionId = randomUUID();
  const idleExpiresAt = addMilliseconds(new Date(), HOUR_MS);
  await saveStaffMember(database, sealer, { ...member, id: staffId, locale: 'es' });
  await insertSession(database, { id: sessionId, staffId, idleExpiresAt });
  return signAccessToken(
    collaborators,
    { sub, email: member.email, staff_session_id: sessionId },
    HOUR_MS,
  );
}

/** The same `sub` is always the same member of staff. */
export function deriveStaffId(sub: string): string {
  const hex = createHash('sha256').update(sub).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
