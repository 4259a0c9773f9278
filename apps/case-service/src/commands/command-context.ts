import type { Collaborators } from '../collaborators';
import { createLogger } from '../infra/logger';
import { readEnvironment, readStorageSettings, type StorageSettings } from '../infra/settings';
import { openStorage, type Storage } from '../infra/storage';
import { createProductionAdapters } from '../production-adapters';

/** Standard output is left for the command's own result. */
export const commandLogger = createLogger('warn', process.stderr);

/** For a command that needs only `DATABASE_URL` and `SECRET_KEYS`. */
export async function runWithStorage(
  runCommand: (storage: Storage, settings: StorageSettings) => Promise<void>,
): Promise<void> {
  const settings = readStorageSettings(process.env);
  const storage = await openStorage(settings, commandLogger);
  await runCommand(storage, settings).finally(storage.close);
}

/** For a command that needs every setting. The service neither listens nor runs jobs. */
export async function runWithService(
  runCommand: (collaborators: Collaborators) => Promise<void>,
): Promise<void> {
  // Imported on demand, so that the other commands do not load the whole service.
  const { buildService } = await import('../app');
  const adapters = await createProductionAdapters(readEnvironment(process.env), commandLogger);
  const service = await buildService(adapters);
  await runCommand(service.collaborators).finally(service.close);
}
