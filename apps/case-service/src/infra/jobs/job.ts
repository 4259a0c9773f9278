/**
 * Recurring work over the rows that are due. Every process runs it, so `run` must lock or lease
 * what it takes. A `run` that loops over batches stops when `signal` aborts.
 */
export interface Sweep<Collaborators> {
  name: string;
  intervalMs: number;
  run: (
    collaborators: Collaborators,
    signal: AbortSignal,
    /** True while calls need the CPU. Work that can wait then ends its pass after one batch. */
    shouldYield: () => boolean,
  ) => Promise<void>;
}
