import { Command } from 'commander';
import { recordAudit } from '../features/audit/audit-store';
import { runTransaction } from '../infra/database/transaction';
import { createSystemCall } from '../infra/http/principal';
import { rotateKeys } from '../infra/sealing/keyring';
import { runWithStorage } from './command-context';

export const rotateKeysCommand = new Command('rotate-keys')
  .description('rewrap the working keys with the first of SECRET_KEYS, and add a sealing key')
  .action(() =>
    runWithStorage(async ({ database }, { secretKeys }) => {
      const generation = await runTransaction(database, async (transaction) => {
        await recordAudit(transaction, createSystemCall(new Date()), { action: 'keys_rotated' });
        return rotateKeys(transaction, secretKeys);
      });
      console.log(`Added sealing key ${generation}. Running services use it within a minute.`);
      console.log('The database now needs only the first of SECRET_KEYS.');
      console.log('Keep the older keys for as long as you keep backups made before now.');
    }),
  );
