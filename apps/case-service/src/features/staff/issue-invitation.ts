import { randomBytes } from 'node:crypto';
import type { StaffMember } from '@voter/contract';
import { addMilliseconds, DAY_MS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import type { Job } from '../../infra/jobs/job';
import { enqueueJob } from '../../infra/jobs/job-store';
import type { Sealer } from '../../infra/sealing/sealer';
import { generateAuthenticatorSecret } from './authenticator';
import { findCredentials, saveCredentials } from './credential-store';
import { composeInvitationMail, INVITATION_LIFETIME_DAYS } from './invitation-mail';
import { deleteMemberSessions } from './session-store';
import { listStaffMembers } from './staff-store';

const TOKEN_BYTES = 32;

/** Replaces a member's credentials with an invitation, ends their sessions and gives its token. */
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
  await enqueueJob(transaction, invitationMailJob, { staffId: member.id });
  return token;
}

/** The token is in the fragment, which browsers send to no server. */
export function buildInvitationUrl(backOfficeUrl: string, token: string): string {
  return `${backOfficeUrl}/invitation#${token}`;
}

export const invitationMailJob: Job<
  Pick<Collaborators, 'database' | 'mailer' | 'sealer' | 'settings'>,
  { staffId: string }
> = {
  name: 'mail-invitation',
  async run({ database, mailer, sealer, settings }, { staffId }) {
    const [member] = await listStaffMembers(database, sealer, [staffId]);
    const credentials = await findCredentials(database, sealer, { staffId });
    if (member?.state !== 'invited' || !credentials?.invitation) return;

    const url = buildInvitationUrl(settings.backOfficeUrl, credentials.invitation.token);
    const content = composeInvitationMail(member.name, url, credentials.locale);
    if ((await mailer.sendMail(member.email, content)) === 'unavailable') {
      throw new Error(`The mail server did not accept the invitation of staffId ${staffId}`);
    }
  },
};
