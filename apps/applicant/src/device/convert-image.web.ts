import { mimeTypes } from '@voter/rules';
import type { ConvertImage } from './device';
import { fitImageSize } from './image-size';
import { JPEG_QUALITY } from './photo-settings';

export const convertImage: ConvertImage = async (bytes) => {
  // The browser applies the EXIF orientation while it decodes.
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => null);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!bitmap || !context) return null;

  Object.assign(canvas, fitImageSize(bitmap));
  // JPEG would paint transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  const blob = await new Promise<Blob | null>((resolve) => {
    canvas.toBlob(resolve, mimeTypes.jpeg, JPEG_QUALITY);
  });
  return blob && { bytes: new Uint8Array(await blob.arrayBuffer()), format: 'jpeg' };
};
