import { randomBytes } from 'node:crypto';
import type { StaffMember } from '@voter/contract';
import { addMilliseconds, DAY_MS } from '@voter/rules';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { releaseClaims } from '../queues/queue-store';
import { generateAuthenticatorSecret } from './authenticator';
import { saveCredentials } from './credential-store';
import { deleteMemberSessions } from './session-store';

export const INVITATION_LIFETIME_DAYS = 3;
const TOKEN_BYTES = 32;

/**
 * Replaces a member's credentials with an invitation, ends their sessions and releases their claims.
 * Gives the invitation's token.
 */
export async function issueInvitation(
  transaction: Database,
  sealer: Sealer,
  member: Pick<StaffMember, 'id' | 'email'>,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const expiresAt = addMilliseconds(new Date(), INVITATION_LIFETIME_DAYS * DAY_MS).toISOString();
  await saveCredentials(transaction, sealer, member, {
    authenticatorSecret: generateAuthenticatorSecret(),
    invitation: { token, expiresAt },
    passwordHash: null,
  });
  await deleteMemberSessions(transaction, member.id);
  await releaseClaims(transaction, member.id);
  return token;
}

/** The token is in the fragment, which browsers send to no server. */
export function buildInvitationUrl(backOfficeUrl: string, token: string): string {
  return `${backOfficeUrl}/invitation#${token}`;
}
