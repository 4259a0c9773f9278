import { Command } from 'commander';
import { readStorageSettings } from '../infra/settings';
import { migrateStorage } from '../infra/storage';
import { commandLogger } from './command-context';

export const migrateCommand = new Command('migrate')
  .description('bring the database up to date; safe to repeat')
  .action(async () => {
    const appliedNames = await migrateStorage(readStorageSettings(process.env), commandLogger);
    for (const name of appliedNames) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  });
