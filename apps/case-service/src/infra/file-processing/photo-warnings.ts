import type { PhotoWarningCode } from '@voter/rules';
import sharp from 'sharp';

// Under a quarter of the stored size, so that the JPEG decoder does most of the shrinking.
const THUMBNAIL_SIDE_PIXELS = 480;
const LEVEL_COUNT = 256;
const ROW_STEP = 3;
// Peaks ignore this many pixels, such as specks of dust and sensor noise.
const OUTLIER_PIXEL_COUNT = 12;
// In thumbnail pixels: wide enough to span a blurred edge.
const EDGE_WIDTH_PIXELS = 4;

const MIN_PEAK_BRIGHTNESS = 70;
const MIN_EDGE_CONTRAST = 20;
const MIN_SHARPNESS = 0.37;

interface GrayImage {
  pixels: Uint8Array;
  width: number;
}

interface Peaks {
  brightness: number;
  adjacentContrast: number;
  edgeContrast: number;
}

/** Gives at most one warning, because darkness also hides edges and ink. */
export async function findPhotoWarnings(
  content: Buffer,
  isSignature: boolean,
): Promise<PhotoWarningCode[]> {
  const peaks = measurePeaks(await createThumbnail(content));
  if (peaks.brightness < MIN_PEAK_BRIGHTNESS) return ['dark'];
  if (peaks.edgeContrast < MIN_EDGE_CONTRAST) return [isSignature ? 'blank' : 'blurred'];
  // A sharp edge makes most of its change between two adjacent pixels.
  return peaks.adjacentContrast / peaks.edgeContrast < MIN_SHARPNESS ? ['blurred'] : [];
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

/** Contrast is the difference between two pixels in one row or one column. */
function measurePeaks({ pixels, width }: GrayImage): Peaks {
  const brightness = new Uint32Array(LEVEL_COUNT);
  const adjacentContrast = new Uint32Array(LEVEL_COUNT);
  const edgeContrast = new Uint32Array(LEVEL_COUNT);
  const edgeOffset = EDGE_WIDTH_PIXELS * width;
  for (let rowStart = 0; rowStart + edgeOffset < pixels.length; rowStart += ROW_STEP * width) {
    for (let index = rowStart; index < rowStart + width - EDGE_WIDTH_PIXELS; index++) {
      const level = pixels[index] ?? 0;
      countLevel(brightness, level);
      countLevel(adjacentContrast, Math.abs(level - (pixels[index + 1] ?? 0)));
      countLevel(adjacentContrast, Math.abs(level - (pixels[index + width] ?? 0)));
      countLevel(edgeContrast, Math.abs(level - (pixels[index + EDGE_WIDTH_PIXELS] ?? 0)));
      countLevel(edgeContrast, Math.abs(level - (pixels[index + edgeOffset] ?? 0)));
    }
  }
  return {
    brightness: findPeakLevel(brightness),
    adjacentContrast: findPeakLevel(adjacentContrast),
    edgeContrast: findPeakLevel(edgeContrast),
  };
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
