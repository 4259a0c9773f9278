import type { Push } from './device';

/** Expo's push service does not reach browsers. Every notice also goes by e-mail. */
export function createPush(): Push | null {
  return null;
}
