import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Bounds the memory and the libuv threads that hashing takes. */
const runLimited = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return runLimited(() => hash(password, ARGON2_OPTIONS));
}

/** Takes as long for a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return runLimited(() => verify(passwordHash, password));
  await hashPassword(password);
  return false;
}
