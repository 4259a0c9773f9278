import type { Logger } from '../../infra/logger';
import { createProcessPool, resolveWorkerUrl } from '../../infra/workers/process-pool';
import type { Receipt } from './render-receipt';

export interface ReceiptRenderer {
  /** Resolves to null when the workers are overloaded or have failed. */
  renderReceipt: (receipt: Receipt) => Promise<Buffer | null>;
  close: () => Promise<void>;
}

/** Embedding fonts would stall the event loop, so receipts are rendered in child processes. */
export function createReceiptRenderer(logger: Logger): ReceiptRenderer {
  const pool = createProcessPool<Receipt, Uint8Array>({
    workerUrl: resolveWorkerUrl('receipt-worker', import.meta.url),
    workerCount: 2,
    maxQueueLength: 100,
    timeoutMs: 60_000,
    logger,
  });
  return {
    renderReceipt: async (receipt) => {
      const outcome = await pool.runTask(receipt);
      return outcome.kind === 'done' ? Buffer.from(outcome.result) : null;
    },
    close: pool.close,
  };
}
