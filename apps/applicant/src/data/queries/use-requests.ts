import { fail, type Result } from '@voter/client';
import type { VoterRequest } from '@voter/contract';
import { useSWRConfig } from 'swr';
import { useAccountScope } from '../scope-context';
import { getCacheKey } from '../storage/storage-keys';
import { createSnapshot } from './snapshot';
import { ELECTION_KEY } from './use-election';
import { useQuery, type Query } from './use-query';

export function useRequests(): Query<VoterRequest[]> {
  const { userId, requests, client } = useAccountScope();
  return useQuery(getCacheKey(userId, 'requests'), requests, () => client.call('GET /requests'));
}

/** Reads from the list, which holds whole requests, so Home and the detail never disagree. */
export function useRequest(id: string): Query<VoterRequest> {
  const list = useRequests();
  const request = list.data?.find((candidate) => candidate.id === id);
  const isAbsent = list.data && !request && !list.isRefreshing;
  return {
    ...list,
    data: request,
    failure: list.failure ?? (isAbsent ? fail('not_found').failure : null),
  };
}

/** The refusals that mean that the app acted on an outdated request or clock. */
const outdatedCodes = [
  'version_conflict',
  'wrong_status',
  'field_locked',
  'unanswered_observations',
  'cancel_closed',
];

/** Gives a function that shows a write's outcome in every query. */
export function useApplyWriteResult(): (result: Result<VoterRequest, string>) => Promise<void> {
  const { userId, requests } = useAccountScope();
  const { mutate } = useSWRConfig();
  const key = getCacheKey(userId, 'requests');

  return async (result) => {
    if (result.ok) {
      const list = (requests.getState().value ?? []).map((request) =>
        request.id === result.value.id ? result.value : request,
      );
      await mutate(key, createSnapshot(list));
    } else if (outdatedCodes.includes(result.failure.code)) {
      await Promise.all([mutate(key), mutate(ELECTION_KEY)]);
    }
  };
}
