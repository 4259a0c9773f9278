import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_FILE_BYTES } from '@voter/rules';
import { expect, test } from 'vitest';

import type { MediaStore } from '../../apps/case-service/src/infra/media/media-store';

interface StoreFixture {
  store: MediaStore;
  /** Removes the store's directory or bucket. */
  removeStorage: () => Promise<unknown>;
}

/** The behaviour that every media store shares. `createFixture` gives a new, empty store. */
export function testMediaStoreContract(createFixture: () => Promise<StoreFixture>) {
  test('a file of the largest size is read back byte for byte', async () => {
    const { store } = await createFixture();
    const [mediaId, content] = [randomUUID(), randomBytes(MAX_FILE_BYTES)];
    await store.writeFile(mediaId, content);
    expect((await store.readFile(mediaId))?.equals(content)).toBe(true);
  });

  test('concurrent writes each keep their own content', async () => {
    const { store } = await createFixture();
    const mediaIds = Array.from({ length: 20 }, () => `${randomUUID().slice(0, -2)}00`);
    await Promise.all(mediaIds.map((mediaId) => store.writeFile(mediaId, Buffer.from(mediaId))));
    const contents = await Promise.all(mediaIds.map((mediaId) => store.readFile(mediaId)));
    expect(contents.map(String)).toEqual(mediaIds);
  });

  test('a deleted file reads as null', async () => {
    const { store } = await createFixture();
    const mediaId = randomUUID();
    await store.writeFile(mediaId, randomBytes(16));
    await store.deleteFile(mediaId);
    expect(await store.readFile(mediaId)).toBeNull();
  });

  test('deleting a missing file succeeds', async () => {
    const { store } = await createFixture();
    await expect(store.deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  test('readiness follows the storage', async () => {
    const { store, removeStorage } = await createFixture();
    await expect(store.checkReadiness()).resolves.toBeUndefined();
    await removeStorage();
    await expect(store.checkReadiness()).rejects.toThrow();
  });

  test('missing storage is an error, not a missing file', async () => {
    const { store, removeStorage } = await createFixture();
    await removeStorage();
    await expect(store.readFile(randomUUID())).rejects.toThrow();
  });
}
