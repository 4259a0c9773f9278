import { createImage, getLuminanceQuantile, type GrayImage } from './gray-image';
import { closeImage, poolMaximum } from './morphology';

// Below this difference between ink and paper, stretching would only amplify noise.
const MIN_CONTRAST = 48;
const INK_QUANTILE = 0.005;

/** Makes paper white and ink black under any light. `radius` must exceed half a stroke's width. */
export function flattenLighting(image: GrayImage, radius: number): GrayImage {
  // The paper's luminance varies slowly, so half the resolution is enough for it.
  const paper = closeImage(poolMaximum(image), Math.ceil(radius / 2));
  const { width, height } = image;
  const flattened = createImage(width, height);
  const { pixels } = flattened;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const paperLuminance = paper.pixels[(y >> 1) * paper.width + (x >> 1)] ?? 0;
      pixels[index] = (255 * ((image.pixels[index] ?? 0) + 1)) / (paperLuminance + 1);
    }
  }

  const gain = 255 / Math.max(255 - getLuminanceQuantile(flattened, INK_QUANTILE), MIN_CONTRAST);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.max(0, 255 - gain * (255 - (pixels[index] ?? 0)));
  }
  return flattened;
}
