import type { Case, ManagedElection } from '@voter/contract';
import { useEffect, useState } from 'react';
import { callService } from './api';
import { useSessionMemory } from './staff-context';
import { useFreshResult, useQuery, type Query } from './use-query';

export function useElections(): Query<ManagedElection[]> {
  return useQuery('GET /review/elections');
}

/** `id` must not change while mounted. */
export function useCase(id: string): Query<Case> {
  const { preloadedCases } = useSessionMemory();
  const [preloadedCase] = useState(() => preloadedCases.get(id));
  useEffect(() => void preloadedCases.delete(id), [preloadedCases, id]);
  return useFreshResult(
    () => callService('GET /review/requests/:id', { params: { id } }),
    preloadedCase,
  );
}
