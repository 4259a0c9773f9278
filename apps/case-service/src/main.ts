import { startCluster } from './infra/cluster/start-cluster';
import { waitForStopSignal } from './infra/cluster/stop-signal';
import { createStandardOutputLogger } from './infra/logger';
import { startMetricsServer } from './infra/metrics/metrics-server';
import { getProcessCount, readEnvironment } from './infra/settings';
import { exitOnStartupError } from './infra/startup-error';
import { resolveWorkerUrl } from './infra/workers/process-pool';

async function runPrimary(): Promise<void> {
  const environment = readEnvironment(process.env);
  const { LOG_LEVEL, METRICS_HOST, METRICS_PORT, PUBLIC_URL } = environment;
  const logger = createStandardOutputLogger(LOG_LEVEL);
  const processCount = getProcessCount(environment);
  const stopSignal = waitForStopSignal();

  const cluster = await startCluster({
    workerUrl: resolveWorkerUrl('cluster-worker', import.meta.url),
    processCount,
    logger,
  });
  if (METRICS_PORT) await startMetricsServer({ host: METRICS_HOST, port: METRICS_PORT }, logger);
  logger.info({ url: PUBLIC_URL, processCount }, 'Service started');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  process.exit(await cluster.stop());
}

await runPrimary().catch(exitOnStartupError);
