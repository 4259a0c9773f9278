import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './device';
import { removeTemporaryFiles, writeTemporaryFile } from './temporary-files';

/** On Android the receiving app may read the file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 60_000;

/** By file name. */
const deletionTimers = new Map<string, ReturnType<typeof setTimeout>>();

export const sharing: FileSharing = {
  async shareFile({ name, mimeType, bytes }) {
    clearTimeout(deletionTimers.get(name));
    const file = writeTemporaryFile(name, bytes);
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      const timer = setTimeout(() => {
        if (file.exists) file.delete();
      }, SHARED_FILE_LIFETIME_MS);
      deletionTimers.set(name, timer);
    }
  },
  removeTemporaryFiles,
};
