import { createCipheriv, createDecipheriv, randomBytes, type CipherKey } from 'node:crypto';

export const KEY_BYTES = 32;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** A call to the random generator costs about as much as encrypting a small value. */
const NONCES_PER_REFILL = 256;

let unusedRandomBytes = Buffer.alloc(0);

/** Gives the nonce, the ciphertext and the tag, for the caller to concatenate once. */
export function encrypt(key: CipherKey, associatedData: string, plaintext: Uint8Array): Buffer[] {
  const nonce = takeNonce();
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
  return [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
}

/** Throws if `key` or `associatedData` is wrong, or if `encrypted` was altered. */
export function decrypt(key: CipherKey, associatedData: string, encrypted: Buffer): Buffer {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(encrypted.subarray(-TAG_BYTES));
  const plaintext = decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES));
  // In GCM, `final` verifies the tag and gives no more bytes.
  decipher.final();
  return plaintext;
}

function takeNonce(): Buffer {
  if (unusedRandomBytes.length === 0) {
    unusedRandomBytes = randomBytes(NONCE_BYTES * NONCES_PER_REFILL);
  }
  const nonce = unusedRandomBytes.subarray(0, NONCE_BYTES);
  unusedRandomBytes = unusedRandomBytes.subarray(NONCE_BYTES);
  return nonce;
}
