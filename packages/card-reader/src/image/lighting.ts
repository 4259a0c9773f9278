import { createImage, getLuminanceQuantile, type GrayImage } from './gray-image';
import { closeImage } from './morphology';

// Below this difference between ink and paper, stretching would only amplify noise.
const MIN_CONTRAST = 48;

/** Makes paper white and ink black under any light. `radius` must exceed half a stroke's width. */
export function flattenLighting(image: GrayImage, radius: number): GrayImage {
  const paper = closeImage(image, radius).pixels;
  const flattened = createImage(image.width, image.height);
  const { pixels } = flattened;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (255 * ((image.pixels[index] ?? 0) + 1)) / ((paper[index] ?? 0) + 1);
  }

  const gain = 255 / Math.max(255 - getLuminanceQuantile(flattened, 0.005), MIN_CONTRAST);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.max(0, 255 - gain * (255 - (pixels[index] ?? 0)));
  }
  return flattened;
}
