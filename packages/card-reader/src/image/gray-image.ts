/** Eight-bit luminance in row-major order. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function createImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

/** The luminance below which `fraction` of the pixels lie. */
export function getLuminanceQuantile({ pixels }: GrayImage, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (let index = pixels.length - 1; index >= 0; index--) {
    const luminance = pixels[index] ?? 0;
    histogram[luminance] = (histogram[luminance] ?? 0) + 1;
  }
  let remaining = fraction * pixels.length;
  return histogram.findIndex((count) => (remaining -= count) <= 0);
}
