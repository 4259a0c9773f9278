// A transfer this old is slow or stalled, and could keep its memory for minutes more.
const MIN_EVICTION_AGE_MS = 2_000;

/** The memory held by one upload, from its first byte until it is stored. */
export interface Reservation {
  /** Aborted when the upload must stop and drop what it has received. */
  evictionSignal: AbortSignal;
  addBytes: (byteCount: number) => void;
  /** A complete upload is about to free its memory, so it is never evicted. */
  markComplete: () => void;
  release: () => void;
  /** Sets the function that frees the memory, on release or eviction. */
  onRelease: (freeMemory: () => void) => void;
}

export interface MemoryBudget {
  openReservation: () => Reservation;
}

interface Holder {
  byteCount: number;
  openedAtMs: number;
  isComplete: boolean;
  eviction: AbortController;
  freeMemory?: () => void;
}

/**
 * Counts bytes as they arrive, not as declared, so a slow sender holds only what it has sent and
 * nobody waits behind it.
 */
export function createMemoryBudget(
  maxByteCount: number,
  getTimeMs: () => number = () => performance.now(),
): MemoryBudget {
  const holders = new Set<Holder>();
  let totalByteCount = 0;

  function releaseHolder(holder: Holder): void {
    if (holders.delete(holder)) totalByteCount -= holder.byteCount;
    holder.freeMemory?.();
  }

  /** The largest slow transfer, or `requester` itself if none is larger. */
  function selectEvictee(requester: Holder): Holder {
    const latestOpenedAtMs = getTimeMs() - MIN_EVICTION_AGE_MS;
    let evictee = requester;
    for (const holder of holders) {
      const isSlow = !holder.isComplete && holder.openedAtMs <= latestOpenedAtMs;
      if (isSlow && holder.byteCount > evictee.byteCount) evictee = holder;
    }
    return evictee;
  }

  function addBytes(holder: Holder, byteCount: number): void {
    if (!holders.has(holder)) return;
    holder.byteCount += byteCount;
    totalByteCount += byteCount;
    if (totalByteCount <= maxByteCount) return;
    const evictee = selectEvictee(holder);
    releaseHolder(evictee);
    evictee.eviction.abort();
  }

  return {
    openReservation: () => {
      const eviction = new AbortController();
      const holder: Holder = { byteCount: 0, openedAtMs: getTimeMs(), isComplete: false, eviction };
      holders.add(holder);
      return {
        evictionSignal: eviction.signal,
        addBytes: (byteCount) => addBytes(holder, byteCount),
        markComplete: () => {
          holder.isComplete = true;
        },
        release: () => releaseHolder(holder),
        onRelease: (freeMemory) => {
          holder.freeMemory = freeMemory;
        },
      };
    },
  };
}
