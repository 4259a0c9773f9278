import { Command } from 'commander';
import { applyRetentionCommand } from './commands/apply-retention';
import { inviteAdminCommand } from './commands/invite-admin';
import { migrateCommand } from './commands/migrate';
import { rotateKeysCommand } from './commands/rotate-keys';
import { verifyAuditCommand } from './commands/verify-audit';
import { exitOnStartupError } from './infra/startup-error';

await new Command('npm run admin --')
  .description("The operator's commands. They read the same settings as the service.")
  .addCommand(migrateCommand)
  .addCommand(inviteAdminCommand)
  .addCommand(rotateKeysCommand)
  .addCommand(verifyAuditCommand)
  .addCommand(applyRetentionCommand)
  .parseAsync()
  .catch(exitOnStartupError);
