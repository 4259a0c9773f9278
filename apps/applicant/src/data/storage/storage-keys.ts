import type { Device } from '../../device/device';

/** Holds copies of what the service knows. Removed at sign-out. */
export const CACHE_PREFIX = 'cache.';
/** Holds what the service has not received. Removed only when the person chooses. */
export const WORK_PREFIX = 'work.';

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}.${name}`;
}

/** With an empty `name`, gives the prefix of all of the user's work. */
export function getWorkKey(userId: string, name: string): string {
  return `${WORK_PREFIX}${userId}.${name}`;
}

export async function removeKeys(
  { storage, runExclusive }: Device,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.listKeys()).filter(isMatch);
  // The lock lets a write in progress finish first, so it cannot bring the value back.
  await Promise.all(keys.map((key) => runExclusive(key, () => storage.remove(key))));
}
