import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { buildService } from './app';
import { createLogger } from './infra/logger';
import { readEnvironment } from './infra/settings';
import { exitOnStartupError } from './infra/startup-error';
import { createProductionAdapters } from './production-adapters';

async function startService(): Promise<void> {
  const environment = readEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL, pino.destination({ sync: false }));
  const adapters = await createProductionAdapters(environment, logger);
  const service = await buildService({
    ...adapters,
    settings: {
      ...adapters.settings,
      appDirectory: fileURLToPath(new URL('../../applicant/dist', import.meta.url)),
      backOfficeDirectory: fileURLToPath(new URL('../../back-office/dist', import.meta.url)),
    },
  });

  await service.http.listen({ host: environment.HOST, port: environment.PORT });
  service.jobRunner.start();

  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info({ signal }, 'Shutting down');
  await service.close();
}

await startService().catch(exitOnStartupError);
