import type { Collaborators } from '../../collaborators';
import type { Sweep } from '../../infra/jobs/job';
import { findCredentials } from './credential-store';
import { composeInvitationMail } from './invitation-mail';
import { leaseDueInvitation, releaseInvitation } from './invitation-outbox-store';
import { buildInvitationUrl } from './issue-invitation';
import { listStaffMembers } from './staff-store';

type InvitationCollaborators = Pick<Collaborators, 'database' | 'mailer' | 'sealer' | 'settings'>;

export const invitationDelivery: Sweep<InvitationCollaborators> = {
  name: 'deliver-invitations',
  intervalMs: 1000,
  async run(collaborators, signal) {
    const { database } = collaborators;
    while (!signal.aborted) {
      const invitation = await leaseDueInvitation(database);
      if (!invitation) return;
      const isSettled = await mailInvitation(collaborators, invitation.staffId);
      await releaseInvitation(database, invitation, { isSettled });
      if (!isSettled) return;
    }
  },
};

/** Gives false if the e-mail must be tried again. */
async function mailInvitation(
  { database, mailer, sealer, settings }: InvitationCollaborators,
  staffId: string,
): Promise<boolean> {
  const [member] = await listStaffMembers(database, sealer, [staffId]);
  const credentials = await findCredentials(database, sealer, { staffId });
  if (member?.state !== 'invited' || !credentials?.invitation) return true;

  const url = buildInvitationUrl(settings.backOfficeUrl, credentials.invitation.token);
  const content = composeInvitationMail(member.name, url, credentials.locale);
  return (await mailer.sendMail(member.email, content)) !== 'unavailable';
}
