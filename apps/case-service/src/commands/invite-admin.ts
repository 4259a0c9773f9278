import { locales, type Locale } from '@voter/rules';
import { Command, Option } from 'commander';
import { inviteAdmin } from '../features/staff/invite-staff';
import { buildInvitationUrl, INVITATION_LIFETIME_DAYS } from '../features/staff/issue-invitation';
import { createSystemCall } from '../infra/http/principal';
import { isRefusal } from '../infra/refusal';
import { StartupError } from '../infra/startup-error';
import { runWithService } from './command-context';

export const inviteAdminCommand = new Command('invite-admin')
  .description('invite an admin; an existing member of staff is reset and made an admin')
  .argument('<email>', 'where the invitation goes')
  .option(
    '--name <name>',
    'the name that other staff see (default: unchanged, or the e-mail address)',
  )
  .addOption(
    new Option('--locale <locale>', "the e-mail's language (default: unchanged, or es)").choices(
      locales,
    ),
  )
  .action((email: string, { name, locale }: { name?: string; locale?: Locale }) =>
    runWithService(async (collaborators) => {
      const token = await inviteAdmin(collaborators, createSystemCall(new Date()), {
        email,
        name,
        locale,
      });
      if (isRefusal(token)) {
        const fieldErrors = (token.errors ?? []).map(({ path, code }) => `${path} (${code})`);
        throw new StartupError(`Invalid ${fieldErrors.join(' and ')}.`);
      }
      console.log(
        `This link works once, for ${INVITATION_LIFETIME_DAYS} days. A running service also e-mails it.`,
      );
      console.log(buildInvitationUrl(collaborators.settings.backOfficeUrl, token));
    }),
  );
