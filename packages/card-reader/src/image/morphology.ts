import { createImage, type GrayImage } from './gray-image';

/**
 * Replaces each pixel with the maximum within `radius` along its row, in constant time a pixel (van
 * Herk's algorithm). The result is transposed, so that a second call filters the columns.
 */
function dilateRows({ pixels, width, height }: GrayImage, radius: number): GrayImage {
  const result = createImage(height, width);
  const windowSize = 2 * radius + 1;
  const paddedWidth = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const row = new Uint8Array(paddedWidth);
  const prefixMax = new Uint8Array(paddedWidth);
  const suffixMax = new Uint8Array(paddedWidth);
  for (let y = 0; y < height; y++) {
    row.set(pixels.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedWidth; start += windowSize) {
      const end = start + windowSize - 1;
      for (let offset = 0, prefix = 0, suffix = 0; offset < windowSize; offset++) {
        prefixMax[start + offset] = prefix = Math.max(prefix, row[start + offset] ?? 0);
        suffixMax[end - offset] = suffix = Math.max(suffix, row[end - offset] ?? 0);
      }
    }
    for (let x = 0; x < width; x++) {
      result.pixels[x * height + y] = Math.max(suffixMax[x] ?? 0, prefixMax[x + 2 * radius] ?? 0);
    }
  }
  return result;
}

/** Replaces each pixel with the brightest one within `radius`. */
export function dilateImage(image: GrayImage, radius: number): GrayImage {
  return dilateRows(dilateRows(image, radius), radius);
}

function invertInPlace(image: GrayImage): GrayImage {
  const { pixels } = image;
  for (let index = 0; index < pixels.length; index++) pixels[index] = 255 - (pixels[index] ?? 0);
  return image;
}

/** A morphological closing: erases dark strokes thinner than `2 * radius`. */
export function closeImage(image: GrayImage, radius: number): GrayImage {
  return invertInPlace(dilateImage(invertInPlace(dilateImage(image, radius)), radius));
}

/** Halves the image, keeping the brightest of each four pixels. */
export function poolMaximum({ pixels, width, height }: GrayImage): GrayImage {
  const pooled = createImage((width + 1) >> 1, (height + 1) >> 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y >> 1) * pooled.width + (x >> 1);
      pooled.pixels[index] = Math.max(pooled.pixels[index] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  return pooled;
}
