import { constants } from 'node:fs';
import { access, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaStore } from './media-store';

const OWNER_ONLY_DIRECTORY = 0o700;
const OWNER_ONLY_FILE = 0o600;

/**
 * Creates `rootDirectory` only here. If it disappears later, as an unmounted volume does, every
 * operation fails instead of using a new, empty directory.
 */
export async function openDirectoryMediaStore(
  rootDirectory: string,
  { canCreate } = { canCreate: true },
): Promise<MediaStore> {
  if (canCreate) await mkdir(rootDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY });
  const syncedShards = new Set<string>();

  // The last two digits of a UUID are random, so they spread files evenly over 256 shards.
  const getPath = (mediaId: string): string => join(rootDirectory, mediaId.slice(-2), mediaId);
  const checkReadiness = (): Promise<void> =>
    access(rootDirectory, constants.W_OK | constants.X_OK);

  async function createShard(shardDirectory: string): Promise<void> {
    try {
      await mkdir(shardDirectory, { mode: OWNER_ONLY_DIRECTORY });
    } catch (error) {
      if (!hasErrorCode(error, 'EEXIST')) throw error;
      if (syncedShards.has(shardDirectory)) return;
    }
    await syncDirectory(rootDirectory);
    syncedShards.add(shardDirectory);
  }

  return {
    checkReadiness,
    // No rename is needed: a media id is revealed only after its write has finished.
    writeFile: async (mediaId, content) => {
      const path = getPath(mediaId);
      await createShard(dirname(path));
      await writeFile(path, content, { mode: OWNER_ONLY_FILE, flush: true });
      await syncDirectory(dirname(path));
    },
    readFile: async (mediaId) => {
      try {
        return await readFile(getPath(mediaId));
      } catch (error) {
        if (!hasErrorCode(error, 'ENOENT')) throw error;
        await checkReadiness();
        return null;
      }
    },
    deleteFile: async (mediaId) => {
      await rm(getPath(mediaId), { force: true });
      await checkReadiness();
    },
  };
}

/** A new directory entry is durable only after the directory itself is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
