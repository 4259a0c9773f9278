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
  const { claimedCases } = useSessionMemory();
  return useFreshResult(async () => {
    const claimedCase = claimedCases.get(id);
    claimedCases.delete(id);
    if (claimedCase) return succeed(claimedCase);
    return callService('GET /review/requests/:id', { params: { id } });
  });
}
