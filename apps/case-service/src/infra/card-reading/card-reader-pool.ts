import { availableParallelism } from 'node:os';

import type { CardReading } from '@voter/rules';

import type { CardImages } from './card-reader-worker';
import { loadModelRuntime } from './model-runtime';
import {
  createProcessPool,
  resolveWorkerUrl,
  type ProcessPoolOptions,
} from '../workers/process-pool';

// A full queue drains in a few seconds, well within the app's request timeout.
const QUEUE_LENGTH_PER_WORKER = 6;
// Generous, because a low-priority worker gets little CPU while the service is saturated.
const READING_TIMEOUT_MS = 120_000;
const MAX_DEFAULT_WORKER_COUNT = 8;

/**
 * Pixel buffers count towards the heap's limit. They would force two full collections a card, and
 * each one discards optimized code.
 */
export const CARD_READER_V8_FLAGS = ['--heap-growing-percent=300'];

export type CardReaderPoolOptions = Pick<ProcessPoolOptions, 'logger'> &
  Partial<Pick<ProcessPoolOptions, 'workerCount' | 'maxQueueLength'>> & { coreCount?: number };

export type CardReadingOutcome =
  { kind: 'read'; reading: CardReading } | { kind: 'busy' } | { kind: 'unavailable' };

export interface CardReaderPool {
  /** Whether `readCard` would answer `busy` now. Ask before loading the images. */
  isFull: () => boolean;
  /** Takes JPEG or PNG bytes. Never rejects: a failed reading is logged and is `unavailable`. */
  readCard: (frontImage: Uint8Array, backImage: Uint8Array) => Promise<CardReadingOutcome>;
  close: () => Promise<void>;
}

export function startCardReaderPool({
  logger,
  coreCount = availableParallelism(),
  workerCount = Math.min(Math.ceil(coreCount / 2), MAX_DEFAULT_WORKER_COUNT),
  maxQueueLength = workerCount * QUEUE_LENGTH_PER_WORKER,
}: CardReaderPoolOptions): CardReaderPool {
  const pool = createProcessPool<CardImages, CardReading>({
    workerUrl: resolveWorkerUrl('card-reader-worker', import.meta.url),
    workerCount,
    maxQueueLength,
    timeoutMs: READING_TIMEOUT_MS,
    v8Flags: CARD_READER_V8_FLAGS,
    logger,
  });
  const hasRuntime = loadModelRuntime().then(
    () => true,
    (error: unknown) => {
      logger.warn(
        { err: error },
        `Card reading is off: onnxruntime-node did not load on ${process.platform}-${process.arch}. Applicants will type their card's fields.`,
      );
      return false;
    },
  );

  return {
    isFull: pool.isFull,
    readCard: async (front, back) => {
      if (!(await hasRuntime)) return { kind: 'unavailable' };
      const outcome = await pool.runTask({ front, back });
      if (outcome.kind === 'done') return { kind: 'read', reading: outcome.result };
      return { kind: outcome.kind === 'busy' ? 'busy' : 'unavailable' };
    },
    close: async () => {
      await Promise.all([hasRuntime, pool.close()]);
    },
  };
}
