import type { ObservableFlag } from './device';

export function observeNetwork(): ObservableFlag {
  return {
    get: () => navigator.onLine,
    subscribe(listener) {
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(), { signal: subscription.signal });
      }
      return () => subscription.abort();
    },
  };
}
