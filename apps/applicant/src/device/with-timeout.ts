export const PLATFORM_TIMEOUT_MS = 15_000;

/** For platform calls that can stay pending forever and take no abort signal. */
export function withTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`No result after ${PLATFORM_TIMEOUT_MS} ms`));
    }, PLATFORM_TIMEOUT_MS);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
