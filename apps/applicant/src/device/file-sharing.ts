import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './device';
import { removeTemporaryFiles, writeTemporaryFile } from './temporary-files';

/** On Android the receiving app may read the file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 60_000;

export const sharing: FileSharing = {
  async shareFile({ name, mimeType, bytes }) {
    const file = writeTemporaryFile(name, bytes);
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      setTimeout(() => {
        if (file.exists) file.delete();
      }, SHARED_FILE_LIFETIME_MS);
    }
  },
  removeTemporaryFiles,
};
