import { succeed } from '@voter/client';
import type { Case, ManagedElection } from '@voter/contract';
import { callService } from './api';
import { useSessionMemory } from './staff-context';
import { useFreshResult, useQuery, type Query } from './use-query';

export function useElections(): Query<ManagedElection[]> {
  return useQuery('GET /review/elections');
}

/** `id` must not change while mounted. */
export function useCase(id: string): Query<Case> {
  const memory = useSessionMemory();
  return useFreshResult(async () => {
    const preloadedCase = memory.takePreloadedCase(id);
    if (preloadedCase) return succeed(preloadedCase);
    return callService('GET /review/requests/:id', { params: { id } });
  });
}
