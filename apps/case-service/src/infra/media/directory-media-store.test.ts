import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { describe, expect, test } from 'vitest';

import { testMediaStoreContract } from '../../../../../test/support/media-store-contract';
import { createTemporaryDirectory } from '../../../../../test/support/temporary-directory';
import { openMediaStore } from './open-media-store';

async function createFixture() {
  const directory = `${await createTemporaryDirectory()}/sealed files`;
  return {
    directory,
    store: await openMediaStore(pathToFileURL(directory)),
    removeStorage: () => rm(directory, { recursive: true }),
  };
}

testMediaStoreContract(createFixture);

describe('when an unmounted volume has left an empty directory', () => {
  async function createUnmountedStore() {
    const { store, directory, removeStorage } = await createFixture();
    await store.checkReadiness();
    await removeStorage();
    await mkdir(directory);
    return store;
  }

  test.each(['checkReadiness', 'readFile', 'writeFile', 'deleteFile'])('%s fails', async (name) => {
    const store = await createUnmountedStore();
    await expect(store[name](randomUUID(), Buffer.from('sealed'))).rejects.toThrow('ENOENT');
  });
});

test('opening a directory that lacks most shards keeps its files', async () => {
  const directory = await createTemporaryDirectory();
  const mediaId = randomUUID();
  await mkdir(`${directory}/${mediaId.slice(-2)}`);
  await writeFile(`${directory}/${mediaId.slice(-2)}/${mediaId}`, 'sealed');

  const store = await openMediaStore(pathToFileURL(directory), { canCreate: false });

  await store.checkReadiness();
  expect(String(await store.readFile(mediaId))).toBe('sealed');
});

test('without canCreate, an empty directory takes no file', async () => {
  const url = pathToFileURL(await createTemporaryDirectory());
  const store = await openMediaStore(url, { canCreate: false });
  await expect(store.writeFile(randomUUID(), Buffer.from('sealed'))).rejects.toThrow('unmounted');
});

test('without canCreate, a missing directory is not ready', async () => {
  const url = pathToFileURL(`${await createTemporaryDirectory()}/missing`);
  const store = await openMediaStore(url, { canCreate: false });
  await expect(store.checkReadiness()).rejects.toThrow('ENOENT');
});
