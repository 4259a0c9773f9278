import { fileURLToPath } from 'node:url';
import { buildService, type Service } from './app';
import { reportStartupFailure, waitForListenMessage } from './infra/cluster/startup-messages';
import { waitForStopSignal } from './infra/cluster/stop-signal';
import { createStandardOutputLogger } from './infra/logger';
import { readEnvironment } from './infra/settings';
import { createSettingErrorHandler } from './infra/startup-error';
import { collectMetrics } from './metrics';
import { createProductionAdapters } from './production-adapters';

/** Far above the slowest statement, and far below the quarter of an hour that TCP would wait. */
const DATABASE_TIMEOUT_MS = 30_000;

const environment = readEnvironment(process.env);
const logger = createStandardOutputLogger(environment.LOG_LEVEL);

// Node would print every property of the error, where libraries put rows and recipients.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'Uncaught exception');
  process.exit(1);
});

async function startService(): Promise<Service> {
  const adapters = await createProductionAdapters(environment, logger);
  const service = await buildService({
    ...adapters,
    settings: {
      ...adapters.settings,
      databaseTimeoutMs: DATABASE_TIMEOUT_MS,
      appDirectory: fileURLToPath(new URL('../../applicant/dist', import.meta.url)),
      backOfficeDirectory: fileURLToPath(new URL('../../back-office/dist', import.meta.url)),
    },
  });
  if (environment.METRICS_PORT) collectMetrics(service);
  await waitForListenMessage();
  await service.http
    .listen({ host: environment.HOST, port: environment.PORT })
    .catch(createSettingErrorHandler('HOST and PORT'));
  service.jobRunner.start();
  return service;
}

const stopSignal = waitForStopSignal();
const service = await startService().catch(reportStartupFailure);
await stopSignal;
await service.close();
// The channel to the primary would keep this process alive.
process.exit();
