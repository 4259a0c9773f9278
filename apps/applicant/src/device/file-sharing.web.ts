import type { FileSharing } from './device';

/** Safari reads the URL only after the person has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const sharing: FileSharing = {
  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
  },
  // The web adapters write no temporary file.
  removeTemporaryFiles: () => undefined,
};
