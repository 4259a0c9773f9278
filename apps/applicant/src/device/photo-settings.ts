/** A picked file is read into memory before it is compressed. A 200-megapixel JPEG fits. */
export const MAX_PICKED_FILE_BYTES = 64 * 1024 * 1024;

/** Keeps small print legible at about 400 KB a photo. */
export const JPEG_QUALITY = 0.8;
