// expo-crypto on Node's Web Crypto, for the native adapters' own tests.
import { randomBytes, subtle } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_BYTES = 12;

async function importKey(base64: string) {
  const bytes = Buffer.from(base64, 'base64');
  const cryptoKey = await subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  return { cryptoKey, encoded: async () => base64 };
}

export const AESEncryptionKey = {
  import: importKey,
  generate: () => importKey(randomBytes(32).toString('base64')),
};

export const AESSealedData = { fromCombined: (combined) => combined };

export async function aesEncryptAsync(plaintext, { cryptoKey }, { additionalData }) {
  const iv = randomBytes(IV_BYTES);
  const ciphertext = await subtle.encrypt(
    { name: 'AES-GCM', iv, additionalData },
    cryptoKey,
    plaintext,
  );
  return { combined: async () => Buffer.concat([iv, Buffer.from(ciphertext)]) };
}

export async function aesDecryptAsync(combined, { cryptoKey }, { additionalData }) {
  const parameters = { name: 'AES-GCM', iv: combined.subarray(0, IV_BYTES), additionalData };
  return Buffer.from(await subtle.decrypt(parameters, cryptoKey, combined.subarray(IV_BYTES)));
}
