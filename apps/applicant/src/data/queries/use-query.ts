import { unwrapResult, type Failure, type FailureError, type Result } from '@voter/client';
import { useCallback, useEffect } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { useDeviceScope } from '../scope-context';
import {
  createSnapshot,
  getClockOffsetMs,
  selectNewer,
  type Snapshot,
  type SnapshotStore,
} from './snapshot';

export interface Query<Value> {
  /** The last known value, which stays through a failure and a restart. */
  data: Value | undefined;
  fetchedAt: Date | null;
  failure: Failure | null;
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

export function useQuery<Value>(
  key: string,
  store: SnapshotStore<Value>,
  fetchValue: () => Promise<Result<Value>>,
): Query<Value> {
  const clockOffsetMs = useStore(useDeviceScope().election, getClockOffsetMs);
  const { data, error, isValidating, mutate } = useSWR<Snapshot<Value>, FailureError>(
    key,
    async () => createSnapshot(unwrapResult(await fetchValue())),
  );

  useEffect(() => {
    const deviceTime = Date.now();
    if (data) store.update((stored) => selectNewer(stored, data, deviceTime));
  }, [store, data]);

  const { value, receivedAt } = data ?? store.getState();
  return {
    data: value,
    fetchedAt: receivedAt ? new Date(receivedAt + clockOffsetMs) : null,
    failure: error?.failure ?? null,
    isRefreshing: isValidating,
    refresh: useCallback(async () => {
      await mutate();
    }, [mutate]),
  };
}
