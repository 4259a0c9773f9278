import type { Service } from '../apps/case-service/src/app';
import { createLogger } from '../apps/case-service/src/infra/logger';
import { migrateStorage } from '../apps/case-service/src/infra/storage';
import { listenWithStandIns, type InstanceOptions } from './listen-with-stand-ins';
import { startMailCatcher, type CaughtMail, type MailCatcher } from './stand-ins/mail-catcher';
import { createMovableClock, type MovableClock } from './stand-ins/movable-clock';
import { startPushService, type PushService } from './stand-ins/push-service';

/** Public on purpose, so that every clone opens the same development database. */
const DEVELOPMENT_KEY = {
  id: 'development',
  bytes: Buffer.from('development-key-is-not-a-secret!'),
};

export interface StandInServiceOptions extends Omit<InstanceOptions, 'clock'> {
  databaseUrl: string;
  mediaDirectory: string;
  onMail?: (mail: CaughtMail) => void;
}

export interface StandInService extends Omit<Service, 'close'> {
  url: string;
  mail: MailCatcher;
  push: PushService;
  clock: MovableClock;
  /** Moves `clock`, then runs the jobs that are due. `null` restores real time. */
  moveClock: (now: Date | null) => Promise<void>;
  stop: () => Promise<void>;
}

/**
 * Migrates the database, and starts the stand-ins and the service. Jobs run in the background only
 * after `jobRunner.start()`.
 */
export async function startStandInService({
  databaseUrl,
  mediaDirectory,
  onMail,
  logger = createLogger('warn', process.stderr),
  ...instanceOptions
}: StandInServiceOptions): Promise<StandInService> {
  const storageSettings = { databaseUrl, secretKeys: [DEVELOPMENT_KEY] };
  await migrateStorage(storageSettings, logger);

  const [mail, push] = await Promise.all([startMailCatcher(onMail), startPushService()]);
  const clock = createMovableClock();
  const { close, ...service } = await listenWithStandIns(
    { ...storageSettings, clock, logger, mediaDirectory, mail, push },
    instanceOptions,
  );

  return {
    ...service,
    mail,
    push,
    clock,
    async moveClock(now) {
      // Mail that is already waiting must count as sent before the move.
      await service.jobRunner.runDueJobs();
      clock.moveTo(now);
      await service.jobRunner.runDueJobs();
    },
    async stop() {
      // A browser keeps spare connections open, for which a graceful close would wait.
      service.http.server.close().closeAllConnections();
      await close();
      await Promise.all([mail.stop(), push.stop()]);
    },
  };
}
