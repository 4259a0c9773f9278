import { MAX_IMAGE_SIDE_PIXELS } from '@voter/rules';

interface Size {
  width: number;
  height: number;
}

/** Scales down to the longest side that the rules allow, and never up. */
export function fitImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
