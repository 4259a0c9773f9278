import { isTransient, type Result } from './result';

const BACKOFF_MS = [500, 1000, 2000];
/** A longer `Retry-After` is returned to the caller, who can tell the person. */
const MAX_RETRY_AFTER_MS = 10_000;

export async function retryTransientFailures<Value>(
  attempt: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  for (const backoffMs of BACKOFF_MS) {
    const result = await attempt();
    if (result.ok) return result;

    const { code, retryAfterMs = 0 } = result.failure;
    if (!isTransient(code) || retryAfterMs > MAX_RETRY_AFTER_MS) return result;
    // Jitter keeps clients that failed together from returning together.
    const delayMs = retryAfterMs + backoffMs * (0.5 + Math.random());
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  return attempt();
}
