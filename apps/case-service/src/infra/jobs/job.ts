/**
 * Recurring work over the rows that are due. Every process runs it, so `run` must lock or lease
 * what it takes. A `run` that loops over batches stops when `signal` aborts.
 */
export interface Sweep<Collaborators> {
  name: string;
  intervalMs: number;
  run: (collaborators: Collaborators, signal: AbortSignal) => Promise<void>;
}
