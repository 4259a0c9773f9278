import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Bytes, SealedStorage } from './device';
import { runExclusive } from './locks';
import { writeWholeFile } from './write-file';

const KEYCHAIN_ITEM = 'sealing-key';
const REPLACEMENT_SUFFIX = '.replacement';

export function createSealedStorage(): SealedStorage {
  // Resolved at each start, because iOS moves the app's container at every update.
  const directory = new Directory(Paths.document, 'sealed-v1');
  let sealingKey: AESEncryptionKey | undefined;
  const getSealingKey = async (): Promise<AESEncryptionKey> =>
    (sealingKey ??= await runExclusive(KEYCHAIN_ITEM, loadOrCreateKey));

  const locateFiles = (key: string): [current: File, replacement: File] => [
    new File(directory, key),
    new File(directory, key + REPLACEMENT_SUFFIX),
  ];

  return {
    async read(key) {
      const [current, replacement] = locateFiles(key);
      // An overwriting move deletes and then renames, so a crash can leave only the replacement.
      if (!current.exists && replacement.exists) replacement.moveSync(current);
      if (!current.exists) return null;
      return unsealValue(await current.bytes(), await getSealingKey(), key);
    },
    async write(key, bytes) {
      const additionalData = new TextEncoder().encode(key);
      const sealed = await aesEncryptAsync(bytes, await getSealingKey(), { additionalData });
      const combined = await sealed.combined();

      const [current, replacement] = locateFiles(key);
      directory.create({ idempotent: true });
      writeWholeFile(replacement, combined);
      replacement.moveSync(current, { overwrite: true });
    },
    remove(key) {
      for (const file of locateFiles(key)) if (file.exists) file.delete();
      return Promise.resolve();
    },
    listKeys() {
      const entries = directory.exists ? directory.list() : [];
      return Promise.resolve(entries.map((entry) => entry.name.replace(REPLACEMENT_SUFFIX, '')));
    },
    // A phone runs one instance of the app.
    onExternalChange: () => () => undefined,
  };
}

/**
 * The keychain holds only this key, so although it survives a reinstall, no session does. The key
 * never leaves the device, which makes the files in an iCloud backup unreadable elsewhere.
 */
async function loadOrCreateKey(): Promise<AESEncryptionKey> {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const storedKey = await SecureStore.getItemAsync(KEYCHAIN_ITEM, options);
  if (storedKey) return AESEncryptionKey.import(storedKey, 'base64');

  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEYCHAIN_ITEM, await key.encoded('base64'), options);
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types `generate` with the unexported base class.
  return key;
}

async function unsealValue(
  combined: Bytes,
  sealingKey: AESEncryptionKey,
  key: string,
): Promise<Bytes | null> {
  const additionalData = new TextEncoder().encode(key);
  try {
    const sealed = AESSealedData.fromCombined(combined);
    return new Uint8Array(await aesDecryptAsync(sealed, sealingKey, { additionalData }));
  } catch {
    return null;
  }
}
