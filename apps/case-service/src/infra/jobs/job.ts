/** Stored unsealed, so it holds ids and codes only. */
export type JobPayload = Record<string, string | number | string[]>;

/**
 * Work that one write asks for. It is retried with backoff while `run` throws, and may run twice
 * after a crash or if it takes over a minute, so `run` must be safe to repeat.
 */
export interface Job<Collaborators, Payload extends JobPayload> {
  name: string;
  run: (collaborators: Collaborators, payload: Payload) => Promise<void>;
}

/**
 * Recurring work. Every process runs it, so `run` must lock what it takes. A `run` that loops over
 * batches stops when `signal` aborts.
 */
export interface Sweep<Collaborators> {
  name: string;
  intervalMs: number;
  run: (collaborators: Collaborators, signal: AbortSignal) => Promise<void>;
}
