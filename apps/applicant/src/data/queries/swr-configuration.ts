import { FailureError, isTransient } from '@voter/client';
import type { SWRConfiguration } from 'swr';
import type { Device, ObservableFlag } from '../../device/device';

export function createSwrConfiguration({ isOnline, isForeground }: Device): SWRConfiguration {
  return {
    provider: () => new Map(),
    isOnline: isOnline.get,
    isVisible: isForeground.get,
    initReconnect: (revalidate) => subscribeToRisingEdge(isOnline, revalidate),
    initFocus: (revalidate) => subscribeToRisingEdge(isForeground, revalidate),
    // Calls in flight are still shared; an answered one is never taken for current.
    dedupingInterval: 0,
    errorRetryInterval: 2000,
    shouldRetryOnError: (error) => error instanceof FailureError && isTransient(error.failure.code),
  };
}

function subscribeToRisingEdge(flag: ObservableFlag, listener: () => void): () => void {
  return flag.subscribe(() => {
    if (flag.get()) listener();
  });
}
