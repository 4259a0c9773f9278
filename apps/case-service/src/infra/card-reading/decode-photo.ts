import type { GrayImage } from '@voter/card-reader';
import { MAX_IMAGE_SIDE_PIXELS } from '@voter/rules';
import sharp from 'sharp';

/** Decodes a JPEG or PNG. The green channel serves as luminance, and is cheaper to obtain. */
export async function decodePhoto(bytes: Uint8Array): Promise<GrayImage> {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
