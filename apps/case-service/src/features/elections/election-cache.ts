import type { ManagedElection } from '@voter/contract';
import type { Database } from '../../infra/database/database';
import { listElections } from './election-store';

/** How long another process may go on using an election after an admin changed it. */
const MAX_AGE_MS = 1000;

export interface ElectionCache {
  listElections: () => Promise<ManagedElection[]>;
  findCurrentElection: () => Promise<ManagedElection | undefined>;
  findElection: (id: string) => Promise<ManagedElection | undefined>;
  /** For an id that came from the database; throws if it is unknown. */
  getElection: (id: string) => Promise<ManagedElection>;
  /** Call it after committing a change, so that this process sees the change at once. */
  invalidate: () => void;
}

/** Nearly every call needs an election, and there are few, so all are loaded together. */
export function createElectionCache(database: Database): ElectionCache {
  let cached: { elections: Promise<ManagedElection[]>; expiresAt: number } | null = null;

  function invalidate(): void {
    cached = null;
  }

  function loadElections(): Promise<ManagedElection[]> {
    if (!cached || performance.now() >= cached.expiresAt) {
      cached = { elections: listElections(database), expiresAt: performance.now() + MAX_AGE_MS };
      cached.elections.catch(invalidate);
    }
    return cached.elections;
  }

  async function findElection(id: string): Promise<ManagedElection | undefined> {
    const hasId = (election: ManagedElection): boolean => election.id === id;
    // Another process may have created it since the last load.
    return (await loadElections()).find(hasId) ?? (await listElections(database)).find(hasId);
  }

  return {
    listElections: loadElections,
    findCurrentElection: async () => (await loadElections()).find(({ isCurrent }) => isCurrent),
    findElection,
    async getElection(id) {
      const election = await findElection(id);
      if (!election) throw new Error(`Unknown election ${id}`);
      return election;
    },
    invalidate,
  };
}
