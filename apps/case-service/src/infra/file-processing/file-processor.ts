import { availableParallelism } from 'node:os';

import { detectFileFormat, type DocumentKind } from '@voter/rules';
import pLimit from 'p-limit';

import {
  createProcessPool,
  resolveWorkerUrl,
  type ProcessPoolOptions,
} from '../workers/process-pool';
import type { FileDefect, FileOutcome } from './file-outcome';
import { rateImageCost } from './image-cost';
import {
  normalizeImage,
  readImageHeader,
  refuseUndecodableImage,
  type ImageTask,
} from './normalize-image';

const MAX_CONCURRENT_IMAGE_COUNT = 8;
const WORKER_TIMEOUT_MS = 60_000;

export interface FileProcessor {
  /** Checks an uploaded file and gives the bytes to store. */
  processFile: (content: Uint8Array, kind: DocumentKind) => Promise<FileOutcome>;
  close: () => Promise<void>;
}

/**
 * Ordinary images are decoded on this process's thread pool. PDFs and very large images go to
 * child processes, where a hostile file can take neither the service's memory nor its threads.
 */
export function createFileProcessor(
  logger: ProcessPoolOptions['logger'],
  coreCount = availableParallelism(),
): FileProcessor {
  // The workers are this file's siblings both in the source tree and in the production bundle.
  const pdfPool = createProcessPool<Uint8Array, FileDefect | null>({
    workerUrl: resolveWorkerUrl('pdf-worker', import.meta.url),
    workerCount: 2,
    maxQueueLength: 200,
    timeoutMs: WORKER_TIMEOUT_MS,
    logger,
  });
  const largeImagePool = createProcessPool<ImageTask, FileOutcome>({
    workerUrl: resolveWorkerUrl('large-image-worker', import.meta.url),
    workerCount: 1,
    maxQueueLength: 12,
    timeoutMs: WORKER_TIMEOUT_MS,
    logger,
  });
  // The extra image keeps the cores busy while the event loop handles another one's result.
  const limitImageWork = pLimit(Math.min(coreCount + 1, MAX_CONCURRENT_IMAGE_COUNT));

  async function processPdf(content: Uint8Array): Promise<FileOutcome> {
    const outcome = await pdfPool.runTask(content);
    if (outcome.kind === 'busy') return outcome;
    const defect = outcome.kind === 'done' ? outcome.result : 'too_complex';
    if (defect) return { kind: 'refused', defect };
    return { kind: 'accepted', file: { format: 'pdf', content, warnings: [] } };
  }

  async function processImage(image: ImageTask): Promise<FileOutcome> {
    const header = await readImageHeader(image.content);
    if (!header) return refuseUndecodableImage(image);
    const cost = rateImageCost(header);
    if (cost === 'excessive') return { kind: 'refused', defect: 'too_many_pixels' };
    if (cost === 'ordinary') return limitImageWork(normalizeImage, image);

    const outcome = await largeImagePool.runTask(image);
    if (outcome.kind === 'failed') return { kind: 'refused', defect: 'too_complex' };
    return outcome.kind === 'done' ? outcome.result : outcome;
  }

  return {
    processFile: async (content, kind) => {
      if (content.length === 0) return { kind: 'refused', defect: 'empty' };
      const format = detectFileFormat(content);
      if (!format) return { kind: 'refused', defect: 'unsupported_type' };
      if (format === 'pdf') return processPdf(content);
      return processImage({ format, content, isSignature: kind === 'signature' });
    },
    close: async () => {
      await Promise.all([pdfPool.close(), largeImagePool.close()]);
    },
  };
}
