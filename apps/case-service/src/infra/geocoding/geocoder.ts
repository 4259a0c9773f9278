import type { Locality } from '@voter/contract';

import {
  createProcessPool,
  resolveWorkerUrl,
  type ProcessPoolOptions,
} from '../workers/process-pool';
import type { Coordinates } from './geocoder-worker';

export interface Geocoder {
  /** Resolves to null when the worker is overloaded or has failed. */
  findLocality: (point: Coordinates) => Promise<Locality | null>;
  close: () => Promise<void>;
}

/** Loading the city list would stall the event loop, so it lives in a process started on demand. */
export function createGeocoder(logger: ProcessPoolOptions['logger']): Geocoder {
  const pool = createProcessPool<Coordinates, Locality>({
    workerUrl: resolveWorkerUrl('geocoder-worker', import.meta.url),
    workerCount: 1,
    maxQueueLength: 500,
    timeoutMs: 60_000,
    logger,
  });
  return {
    findLocality: async (point) => {
      const outcome = await pool.runTask(point);
      return outcome.kind === 'done' ? outcome.result : null;
    },
    close: pool.close,
  };
}
