import type { PhotoWarningCode } from '@voter/rules';
import sharp from 'sharp';

// Under a quarter of the stored size, so that the JPEG decoder does most of the shrinking.
const THUMBNAIL_SIDE_PIXELS = 480;
const LEVEL_COUNT = 256;
// Peaks ignore this many pixels, such as specks of dust and sensor noise.
const OUTLIER_PIXEL_COUNT = 40;
// In thumbnail pixels: wide enough to span a blurred edge.
const EDGE_WIDTH_PIXELS = 4;

const MIN_PEAK_BRIGHTNESS = 70;
const MIN_EDGE_CONTRAST = 20;
const MIN_SHARPNESS = 0.37;

interface GrayImage {
  pixels: Uint8Array;
  width: number;
}

/** Gives at most one warning, because darkness also hides edges and ink. */
export async function findPhotoWarnings(
  content: Buffer,
  isSignature: boolean,
): Promise<PhotoWarningCode[]> {
  const thumbnail = await createThumbnail(content);
  if (measurePeakBrightness(thumbnail) < MIN_PEAK_BRIGHTNESS) return ['dark'];

  const edgeContrast = measurePeakContrast(thumbnail, EDGE_WIDTH_PIXELS);
  if (edgeContrast < MIN_EDGE_CONTRAST) return [isSignature ? 'blank' : 'blurred'];

  // A sharp edge makes most of its change between two adjacent pixels.
  const sharpness = measurePeakContrast(thumbnail, 1) / edgeContrast;
  return sharpness < MIN_SHARPNESS ? ['blurred'] : [];
}

async function createThumbnail(content: Buffer): Promise<GrayImage> {
  const { data, info } = await sharp(content)
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    // Green approximates luminance without a colour space conversion.
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width };
}

function measurePeakBrightness({ pixels }: GrayImage): number {
  const histogram = new Uint32Array(LEVEL_COUNT);
  for (let index = 0; index < pixels.length; index++) countLevel(histogram, pixels[index] ?? 0);
  return findPeakLevel(histogram);
}

/** The largest difference between pixels that are `distance` apart in a row or a column. */
function measurePeakContrast({ pixels, width }: GrayImage, distance: number): number {
  const histogram = new Uint32Array(LEVEL_COUNT);
  const verticalOffset = distance * width;
  for (let rowStart = 0; rowStart + verticalOffset < pixels.length; rowStart += width) {
    for (let index = rowStart; index < rowStart + width - distance; index++) {
      const level = pixels[index] ?? 0;
      countLevel(histogram, Math.abs(level - (pixels[index + distance] ?? 0)));
      countLevel(histogram, Math.abs(level - (pixels[index + verticalOffset] ?? 0)));
    }
  }
  return findPeakLevel(histogram);
}

function countLevel(histogram: Uint32Array, level: number): void {
  histogram[level] = (histogram[level] ?? 0) + 1;
}

function findPeakLevel(histogram: Uint32Array): number {
  let pixelCount = 0;
  for (let level = LEVEL_COUNT - 1; level > 0; level--) {
    pixelCount += histogram[level] ?? 0;
    if (pixelCount > OUTLIER_PIXEL_COUNT) return level;
  }
  return 0;
}
