import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import type { ObservableFlag } from './device';
import { isForeground } from './foreground';

export function observeNetwork(): ObservableFlag {
  const isOnline = createStore<boolean>(() => true);
  // `isInternetReachable` is false on networks that block only the system's own probe.
  const recordState = (state: NetworkState): void => isOnline.setState(state.isConnected !== false);
  const readState = (): void => void getNetworkStateAsync().then(recordState);

  readState();
  addNetworkStateListener(recordState);
  // A suspended app misses changes.
  isForeground.subscribe(readState);
  return { get: isOnline.getState, subscribe: (listener) => isOnline.subscribe(() => listener()) };
}
