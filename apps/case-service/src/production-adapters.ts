import type { Adapters } from './collaborators';
import { hasUploads } from './features/uploads/upload-store';
import { startCardReaderPool } from './infra/card-reading/card-reader-pool';
import { systemClock } from './infra/clock';
import type { Logger } from './infra/logger';
import { createSmtpMailer } from './infra/mail/smtp-mailer';
import type { MediaStore } from './infra/media/media-store';
import { openMediaStore } from './infra/media/open-media-store';
import { createExpoPush } from './infra/push/expo-push';
import { toServiceSettings, type Environment, type StorageSettings } from './infra/settings';
import { createSettingErrorHandler } from './infra/startup-error';
import { openStorage } from './infra/storage';

export async function createProductionAdapters(
  environment: Environment,
  logger: Logger,
): Promise<Adapters> {
  const settings = toServiceSettings(environment);
  return {
    settings,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM, logger }),
    push: createExpoPush({ accessToken: environment.EXPO_ACCESS_TOKEN, logger }),
    media: await openProductionMediaStore(environment.MEDIA_URL, settings, logger),
    cardReader: startCardReaderPool({ logger, coreCount: settings.coreCount }),
  };
}

/**
 * Once there are uploads, a missing or empty directory is an unmounted volume. Files written in its
 * place would be lost when the volume returns.
 */
async function openProductionMediaStore(
  mediaUrl: string,
  settings: StorageSettings,
  logger: Logger,
): Promise<MediaStore> {
  const { database, close } = await openStorage(settings, logger);
  const canCreate = !(await hasUploads(database).finally(close));
  return openMediaStore(mediaUrl, { canCreate }).catch(createSettingErrorHandler('MEDIA_URL'));
}
