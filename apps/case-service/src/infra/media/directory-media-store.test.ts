import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { testMediaStoreContract } from '../../../../../test/support/media-store-contract';
import { createTemporaryDirectory } from '../../../../../test/support/temporary-directory';
import { openMediaStore } from './open-media-store';

async function createFixture() {
  const directory = `${await createTemporaryDirectory()}/sealed files`;
  return {
    store: await openMediaStore(pathToFileURL(directory)),
    removeStorage: () => rm(directory, { recursive: true }),
  };
}

testMediaStoreContract(createFixture);

test('a write does not recreate a directory that has disappeared', async () => {
  const { store, removeStorage } = await createFixture();
  await removeStorage();
  await expect(store.writeFile(randomUUID(), Buffer.from('sealed'))).rejects.toThrow();
});

test('a deletion is not confirmed while the directory is missing', async () => {
  const { store, removeStorage } = await createFixture();
  await removeStorage();
  await expect(store.deleteFile(randomUUID())).rejects.toThrow();
});
