import {
  unwrapResult,
  type CallArguments,
  type Failure,
  type FailureError,
  type Result,
} from '@voter/client';
import type { EndpointName, ResponseOf } from '@voter/contract';
import { useState } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';
import { callService } from './api';

const POLL_INTERVAL_MS = 30_000;

export interface Query<Data> {
  data: Data | undefined;
  failure: Failure | undefined;
  reload: () => Promise<Data | undefined>;
  /** Shows the data that a write returned, without another read. */
  replace: (data: Data) => void;
}

function useCachedResult<Data>(
  key: unknown[],
  fetchResult: () => Promise<Result<Data>>,
  configuration?: SWRConfiguration<Data, FailureError>,
): Query<Data> {
  const { data, error, mutate } = useSWR<Data, FailureError>(
    key,
    async () => unwrapResult(await fetchResult()),
    configuration,
  );
  return {
    data,
    failure: error?.failure,
    reload: () => mutate(),
    replace: (nextData) => void mutate(nextData, { revalidate: false }),
  };
}

export function useQuery<Name extends EndpointName>(
  name: Name,
  ...input: CallArguments<Name>
): Query<ResponseOf<Name>> {
  return useCachedResult([name, ...input], () => callService(name, ...input));
}

/** For data that other people change while it is on screen. */
export function usePolledQuery<Name extends EndpointName>(
  name: Name,
  ...input: CallArguments<Name>
): Query<ResponseOf<Name>> {
  return useCachedResult([name, ...input], () => callService(name, ...input), {
    refreshInterval: POLL_INTERVAL_MS,
    revalidateOnFocus: true,
  });
}

/**
 * Never shows what an earlier mount loaded: for data that the person is about to act on.
 * `initialData` takes the place of the first fetch.
 */
export function useFreshResult<Data>(
  fetchResult: () => Promise<Result<Data>>,
  initialData?: Data,
): Query<Data> {
  const [mountId] = useState(() => crypto.randomUUID());
  return useCachedResult([mountId], fetchResult, {
    fallbackData: initialData,
    revalidateOnMount: initialData === undefined,
  });
}
