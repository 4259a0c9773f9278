import { buildService, type Service } from '../apps/case-service/src/app';
import type { Adapters } from '../apps/case-service/src/collaborators';
import { startCardReaderPool } from '../apps/case-service/src/infra/card-reading/card-reader-pool';
import { createSmtpMailer } from '../apps/case-service/src/infra/mail/smtp-mailer';
import { openDirectoryMediaStore } from '../apps/case-service/src/infra/media/directory-media-store';
import { createExpoPush } from '../apps/case-service/src/infra/push/expo-push';
import type { ServiceSettings } from '../apps/case-service/src/infra/settings';
import { isLoopbackHost } from './options';
import { reservePort } from './ports';
import type { MailCatcher } from './stand-ins/mail-catcher';
import type { PushService } from './stand-ins/push-service';

/** What all instances of one deployment share. The database must be migrated. */
interface SharedResources
  extends Pick<ServiceSettings, 'databaseUrl' | 'secretKeys'>, Pick<Adapters, 'clock' | 'logger'> {
  mediaDirectory: string;
  mail: MailCatcher;
  push: PushService;
}

export interface InstanceOptions extends Partial<Omit<Adapters, 'settings'>> {
  settings?: Partial<ServiceSettings>;
  /** Default: 127.0.0.1. With any host but a loopback one, the service listens on all interfaces. */
  publicHost?: string;
  /** Default: a free one. */
  port?: number;
  /** The last moment at which `service.http` takes routes and hooks. */
  beforeListen?: (service: Service) => void;
}

/** Starts one instance of the real service, whose mail and push adapters reach the stand-ins. */
export async function listenWithStandIns(
  { databaseUrl, secretKeys, clock, logger, mediaDirectory, mail, push }: SharedResources,
  { settings, publicHost = '127.0.0.1', port, beforeListen, ...adapters }: InstanceOptions = {},
): Promise<Service & { url: string }> {
  const reservation = await reservePort(port);
  const url = `http://${publicHost}:${reservation.port}`;
  const service = await buildService({
    clock,
    logger,
    mailer: createSmtpMailer({ url: mail.url, from: 'registro@example.org', logger }),
    push: createExpoPush({ httpAgent: push.dispatcher, logger }),
    media: await openDirectoryMediaStore(mediaDirectory),
    cardReader: startCardReaderPool({ workerCount: 1, logger }),
    ...adapters,
    settings: {
      databaseUrl,
      databasePoolSize: 5,
      secretKeys,
      publicUrl: url,
      appUrl: `${url}/app`,
      backOfficeUrl: `${url}/back-office`,
      trustedProxies: [],
      allowedOrigins: [],
      ...settings,
    },
  });

  beforeListen?.(service);
  await service.http.ready();
  await reservation.release();
  const host = isLoopbackHost(publicHost) ? '127.0.0.1' : '0.0.0.0';
  await service.http.listen({ host, port: reservation.port });
  return { ...service, url };
}
