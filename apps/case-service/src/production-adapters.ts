import type { Adapters } from './collaborators';
import { startCardReaderPool } from './infra/card-reading/card-reader-pool';
import { systemClock } from './infra/clock';
import type { Logger } from './infra/logger';
import { createSmtpMailer } from './infra/mail/smtp-mailer';
import { openMediaStore } from './infra/media/open-media-store';
import { createExpoPush } from './infra/push/expo-push';
import { toServiceSettings, type Environment } from './infra/settings';
import { createSettingErrorHandler } from './infra/startup-error';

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
    media: await openMediaStore(environment.MEDIA_URL).catch(
      createSettingErrorHandler('MEDIA_URL'),
    ),
    cardReader: startCardReaderPool({ logger, coreCount: settings.coreCount }),
  };
}
