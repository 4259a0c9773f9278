import { unwrapResult, type Failure, type FailureError, type Result } from '@voter/client';
import useSWR from 'swr';

/**
 * Runs `task` for each new `key` other than null. While the key stays, runs it again on focus, on
 * reconnection, and with backoff after a transient failure. Gives the last run's failure.
 */
export function useBackgroundTask(
  key: readonly unknown[] | null,
  task: () => Promise<Result<unknown>>,
): Failure | null {
  const { error } = useSWR<null, FailureError>(key, async () => {
    unwrapResult(await task());
    return null;
  });
  return error?.failure ?? null;
}
