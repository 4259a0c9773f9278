import { MAX_IMAGE_SIDE_PIXELS } from '@voter/rules';
import sharp, { type Metadata } from 'sharp';

import type { FileOutcome } from './file-outcome';
import { findPhotoWarnings } from './photo-warnings';

const JPEG_START_OF_SCAN = Buffer.from([0xff, 0xda]);
const JPEG_END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

// Optimised Huffman tables would take a second pass over the image to save a few percent.
const encoderOptions = { jpeg: { quality: 85, optimiseCoding: false }, png: {} };

// Each image is seen once, so the cache would only keep plaintext in memory.
sharp.cache(false);
// Images are processed in parallel, so more threads for each would only compete for the cores.
sharp.concurrency(1);

export interface ImageTask {
  format: 'jpeg' | 'png';
  content: Uint8Array;
  isSignature: boolean;
}

/** Resolves to null when the header is unreadable. Decodes no pixels. */
export function readImageHeader(content: Uint8Array): Promise<Metadata | null> {
  return sharp(content, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => null);
}

/** Re-encodes an image upright, opaque, in sRGB, within the size limit and without metadata. */
function encodeImage({ format, content }: Omit<ImageTask, 'isSignature'>): Promise<Buffer> {
  // Many phones write JPEGs that draw harmless decoder warnings, which sharp refuses by default.
  return sharp(content, { failOn: 'error', autoOrient: true })
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toFormat(format, encoderOptions[format])
    .toBuffer();
}

export async function normalizeImage(image: ImageTask): Promise<FileOutcome> {
  const { format, isSignature } = image;
  const content = await encodeImage(image).catch(() => null);
  if (!content) return refuseUndecodableImage(image);
  const warnings = await findPhotoWarnings(content, isSignature);
  return { kind: 'accepted', file: { format, content, warnings } };
}

export function refuseUndecodableImage(image: ImageTask): FileOutcome {
  const content = Buffer.from(image.content);
  const hasEndMarker =
    image.format === 'png'
      ? content.includes('IEND')
      : content.lastIndexOf(JPEG_END_OF_IMAGE) > content.lastIndexOf(JPEG_START_OF_SCAN);
  return { kind: 'refused', defect: hasEndMarker ? 'damaged' : 'truncated' };
}
