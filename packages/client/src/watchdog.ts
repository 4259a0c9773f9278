import { fail, type Result } from './result';

const TIMEOUT_MS = 15_000;

export interface Watchdog {
  signal: AbortSignal;
  /** Restarts the timeout. A transfer calls it whenever it makes progress. */
  reset: (timeoutMs?: number) => void;
}

/** Aborts `transfer` after 15 s without progress, and converts its rejection to a failure. */
export async function runWithWatchdog<Value>(
  transfer: (watchdog: Watchdog) => Promise<Result<Value>>,
  callerSignal?: AbortSignal,
): Promise<Result<Value>> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  const reset = (timeoutMs = TIMEOUT_MS): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };

  if (callerSignal?.aborted) abort();
  callerSignal?.addEventListener('abort', abort);
  try {
    return await transfer({ signal: controller.signal, reset });
  } catch {
    if (callerSignal?.aborted) return fail('aborted');
    return fail(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abort);
  }
}
