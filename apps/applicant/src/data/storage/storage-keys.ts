import type { Device } from '../../device/device';

/** Holds copies of what the service knows. Kept only for the session's user. */
const CACHE_PREFIX = 'cache.';
/** Holds what the service has not received. Removed only when the person chooses. */
const WORK_PREFIX = 'work.';

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}.${name}`;
}

export function getWorkKey(userId: string, name: string): string {
  return `${WORK_PREFIX}${userId}.${name}`;
}

export function removeOtherCaches(device: Device, userId: string | null): Promise<void> {
  const isOwn = (key: string): boolean =>
    userId !== null && key.startsWith(getCacheKey(userId, ''));
  return removeKeys(device, (key) => key.startsWith(CACHE_PREFIX) && !isOwn(key));
}

export function removeWork(device: Device, userId: string): Promise<void> {
  return removeKeys(device, (key) => key.startsWith(getWorkKey(userId, '')));
}

export function removeAllWork(device: Device): Promise<void> {
  return removeKeys(device, (key) => key.startsWith(WORK_PREFIX));
}

async function removeKeys(
  { storage, runExclusive }: Device,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.listKeys()).filter(isMatch);
  // The lock lets a write in progress finish first, so it cannot bring the value back.
  await Promise.all(keys.map((key) => runExclusive(key, () => storage.remove(key))));
}
