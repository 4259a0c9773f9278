import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Bytes, SealedStorage } from './device';
import { runExclusive } from './locks';

const ALGORITHM = 'AES-GCM';
const IV_BYTES = 12;
// The colon keeps it apart from every key of the storage itself.
const KEY_ENTRY = ':sealing-key';

interface SealedValue {
  iv: Bytes;
  ciphertext: ArrayBuffer;
}

export function createSealedStorage(): SealedStorage {
  const store = createStore('registro-voto', 'sealed-v1');
  const channel = new BroadcastChannel('sealed-storage');

  // Another tab may be creating one too.
  const createSealingKey = (): Promise<CryptoKey> =>
    runExclusive(KEY_ENTRY, async () => {
      const storedKey = await get<CryptoKey>(KEY_ENTRY, store);
      if (storedKey) return storedKey;

      const isExtractable = false;
      const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, isExtractable, [
        'encrypt',
        'decrypt',
      ]);
      await set(KEY_ENTRY, key, store);
      return key;
    });

  // Read for each use, so that the key is made again after the browser clears the site's data.
  const getSealingKey = async (): Promise<CryptoKey> =>
    (await get<CryptoKey>(KEY_ENTRY, store)) ?? createSealingKey();

  return {
    async read(key) {
      const sealed = await get<SealedValue>(key, store);
      if (!sealed) return null;
      return crypto.subtle
        .decrypt(createParameters(key, sealed.iv), await getSealingKey(), sealed.ciphertext)
        .then((plaintext) => new Uint8Array(plaintext))
        .catch(() => null);
    },
    async write(key, bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const parameters = createParameters(key, iv);
      const ciphertext = await crypto.subtle.encrypt(parameters, await getSealingKey(), bytes);
      await set(key, { iv, ciphertext } satisfies SealedValue, store);
      channel.postMessage(key);
    },
    async remove(key) {
      await del(key, store);
      channel.postMessage(key);
    },
    listKeys: async () => (await keys<string>(store)).filter((key) => key !== KEY_ENTRY),
    onExternalChange(listener) {
      const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

function createParameters(key: string, iv: Bytes): AesGcmParams {
  return { name: ALGORITHM, iv, additionalData: new TextEncoder().encode(key) };
}
