import type { Result } from '@voter/client';
import { useState } from 'react';

interface Action<Inputs extends unknown[]> {
  run: (...inputs: Inputs) => Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, for `FailureNotice`. */
  failureCode: string | null;
}

/** Tracks the progress and the failure of what a button does. */
export function useAction<Inputs extends unknown[]>(
  perform: (...inputs: Inputs) => Promise<Result<unknown, string>>,
  onSuccess?: () => void,
): Action<Inputs> {
  const [isBusy, setIsBusy] = useState(false);
  const [failureCode, setFailureCode] = useState<string | null>(null);

  async function run(...inputs: Inputs): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setFailureCode(null);
    const result = await perform(...inputs);
    setIsBusy(false);
    if (result.ok) onSuccess?.();
    else setFailureCode(result.failure.code);
  }

  return { run, isBusy, failureCode };
}
