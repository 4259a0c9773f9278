import { fileURLToPath } from 'node:url';

import { openDirectoryMediaStore } from './directory-media-store';
import type { MediaStore } from './media-store';

/** Opens the store that `MEDIA_URL` names: `file:///directory` or `s3://bucket/prefix`. */
export async function openMediaStore(
  mediaUrl: string | URL,
  options?: { canCreate: boolean },
): Promise<MediaStore> {
  const url = new URL(mediaUrl);
  if (url.protocol !== 's3:') return openDirectoryMediaStore(fileURLToPath(url), options);
  // Imported on demand, so that a directory store does not pay for the SDK's memory.
  const { createS3MediaStore } = await import('./s3-media-store');
  return createS3MediaStore(url);
}
