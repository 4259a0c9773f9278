import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

const UUID_BYTES = 16;

/** A version 7 UUID starts with the time, which keeps new requests together in the service's indexes. */
export function createId(): string {
  // Hermes has no global `crypto`, which the library would use.
  return createUuidV7({ random: getRandomValues(new Uint8Array(UUID_BYTES)) });
}
