import fs, { constants } from 'node:fs';
import { access, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import type { MediaStore } from './media-store';

const OWNER_ONLY_DIRECTORY = 0o700;
const OWNER_ONLY_FILE = 0o600;
/** A file's shard is the last two digits of its UUID, which are random. */
const SHARD_NAMES = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));

// Plain descriptors cost less CPU than the file handles of `fs/promises`.
const writeFile = promisify(fs.writeFile);
const openDescriptor = promisify(fs.open);
const syncDescriptor = promisify(fs.fsync);
const closeDescriptor = promisify(fs.close);

/**
 * Creates its directories only once. If they disappear later, as on an unmounted volume, every
 * operation fails instead of using a new, empty directory. Without `canCreate`, so does every
 * operation on a directory that is missing or empty from the start.
 */
export async function openDirectoryMediaStore(
  rootDirectory: string,
  { canCreate } = { canCreate: true },
): Promise<MediaStore> {
  if (canCreate) await createDirectory(rootDirectory);
  let hasCreatedShards = false;

  // On first use, so that a process can start during an outage of the volume.
  async function ensureShards(): Promise<void> {
    if (hasCreatedShards) return;
    await createShards(rootDirectory, { canCreate });
    hasCreatedShards = true;
  }

  async function checkReadiness(): Promise<void> {
    await ensureShards();
    // It checks a shard, because an unmounted volume leaves its mount point behind.
    await access(join(rootDirectory, '00'), constants.W_OK | constants.X_OK);
  }

  const getPath = (mediaId: string): string => join(rootDirectory, mediaId.slice(-2), mediaId);

  return {
    checkReadiness,
    // No rename is needed: a media id is revealed only after its write has finished.
    writeFile: async (mediaId, content) => {
      const path = getPath(mediaId);
      await ensureShards();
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

async function createShards(
  rootDirectory: string,
  { canCreate }: { canCreate: boolean },
): Promise<void> {
  const existingNames = await readdir(rootDirectory);
  const missingNames = SHARD_NAMES.filter((name) => !existingNames.includes(name));
  if (!canCreate && missingNames.length === SHARD_NAMES.length) {
    throw new Error(`${rootDirectory} holds no media store. Its volume may be unmounted.`);
  }
  await Promise.all(missingNames.map((name) => createDirectory(join(rootDirectory, name))));
  await syncDirectory(rootDirectory);
}

async function createDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY });
}

/** A new directory entry is durable only after the directory itself is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const descriptor = await openDescriptor(directory, 'r');
  try {
    await syncDescriptor(descriptor);
  } finally {
    await closeDescriptor(descriptor);
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
