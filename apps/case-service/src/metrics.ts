import pTimeout from 'p-timeout';
import { AggregatorRegistry, collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { Service } from './app';
import {
  countFailedNotices,
  countPendingNotices,
  type ChannelCounts,
} from './features/notices/outbox-store';

/** Under the 5 s after which the primary gives up on all metrics. */
const GAUGE_TIMEOUT_MS = 3000;

/** Records this process's metrics, which the primary aggregates on each scrape. */
export function collectMetrics({ http, collaborators: { database } }: Service): void {
  // In a cluster worker, the constructor starts answering the primary.
  new AggregatorRegistry();
  collectDefaultMetrics();

  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the arrival of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDurations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  addChannelGauge('notices_pending', 'Notices in the outbox', () => countPendingNotices(database));
  addChannelGauge('notices_failed', 'Notices that were refused permanently', () =>
    countFailedNotices(database),
  );
}

/** The gauge has no samples while the database is unavailable. */
function addChannelGauge(
  name: string,
  help: string,
  readCounts: () => Promise<ChannelCounts>,
): void {
  new Gauge({
    name,
    help,
    labelNames: ['channel'],
    // Every process counts the same rows.
    aggregator: 'max',
    async collect() {
      const counts = await pTimeout(readCounts(), { milliseconds: GAUGE_TIMEOUT_MS }).catch(
        () => null,
      );
      this.reset();
      if (!counts) return;
      for (const [channel, count] of Object.entries(counts)) this.set({ channel }, count);
    },
  });
}
