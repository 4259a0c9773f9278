import { once } from 'node:events';
import { createServer } from 'node:http';
import { AggregatorRegistry } from 'prom-client';
import type { Logger } from '../logger';
import { createSettingErrorHandler } from '../startup-error';

/** Serves the cluster's metrics from the primary, on a port that the public proxy never reaches. */
export async function startMetricsServer(
  address: { host: string; port: number },
  logger: Logger,
): Promise<void> {
  const registry = new AggregatorRegistry();
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.clusterMetrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      (error: unknown) => {
        logger.warn({ err: error }, 'Metrics were not collected');
        response.writeHead(503).end();
      },
    );
  });
  await once(server.listen(address), 'listening').catch(
    createSettingErrorHandler('METRICS_HOST and METRICS_PORT'),
  );
}
