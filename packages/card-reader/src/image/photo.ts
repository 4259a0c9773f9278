import { clamp } from '../statistics';
import { getCorners, padBox, rotatePoint, toPhotoPoint, type Box } from './box';
import { createImage, type GrayImage } from './gray-image';

const EDGE_MARGIN_IN_CAP_HEIGHTS = 0.6;
// In octaves: how much coarser than the crop a level of the pyramid may be.
const LEVEL_BIAS = 0.25;

/** A photo from which any box can be cropped at any scale without aliasing. */
export interface Photo {
  /** The box that covers the whole photo. */
  frame: Box;
  /** Resamples `box` upright. Beyond the frame, the nearest edge pixel is repeated. */
  cropBox: (box: Box, width: number, height: number) => GrayImage;
}

/** Whether `line` ends so near the photo's edge that it may go on beyond it. */
export function reachesEdge(line: Box, { frame }: Photo): boolean {
  return getCorners(padBox(line, EDGE_MARGIN_IN_CAP_HEIGHTS * line.height, 0)).some(
    ({ x, y }) => x < 0 || y < 0 || x > frame.width || y > frame.height,
  );
}

function halveImage({ pixels, width, height }: GrayImage): GrayImage {
  const half = createImage(width >> 1, height >> 1);
  for (let y = 0, target = 0; y < half.height; y++) {
    for (let x = 0, source = 2 * y * width; x < half.width; x++, source += 2) {
      const upper = (pixels[source] ?? 0) + (pixels[source + 1] ?? 0);
      const lower = (pixels[source + width] ?? 0) + (pixels[source + width + 1] ?? 0);
      half.pixels[target++] = (upper + lower + 2) >> 2;
    }
  }
  return half;
}

function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  // Clamped to just before the last column and row, so that the next column and row exist.
  const clampedX = clamp(x - 0.5, 0, width - 1.001);
  const clampedY = clamp(y - 0.5, 0, height - 1.001);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const weightX = clampedX - column;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - weightX) + (pixels[index + 1] ?? 0) * weightX;
  const lower =
    (pixels[index + width] ?? 0) * (1 - weightX) + (pixels[index + width + 1] ?? 0) * weightX;
  return upper + (lower - upper) * (clampedY - row);
}

export function createPhoto(image: GrayImage): Photo {
  const pyramid = [image];
  const maxLevel = Math.max(0, Math.floor(Math.log2(Math.min(image.width, image.height))) - 1);
  const getLevel = (level: number): GrayImage =>
    (pyramid[level] ??= halveImage(getLevel(level - 1)));

  function cropBox(box: Box, width: number, height: number): GrayImage {
    const stepX = box.width / width;
    const stepY = box.height / height;
    const level = clamp(Math.floor(Math.log2(Math.min(stepX, stepY)) + LEVEL_BIAS), 0, maxLevel);
    const source = getLevel(level);
    const scale = 2 ** -level;
    const step = rotatePoint({ x: stepX * scale, y: 0 }, box.angle);

    const crop = createImage(width, height);
    for (let y = 0; y < height; y++) {
      const start = toPhotoPoint(box, {
        x: (stepX - box.width) / 2,
        y: (y + 0.5) * stepY - box.height / 2,
      });
      for (let x = 0; x < width; x++) {
        crop.pixels[y * width + x] =
          0.5 +
          interpolatePixel(source, start.x * scale + x * step.x, start.y * scale + x * step.y);
      }
    }
    return crop;
  }

  const { width, height } = image;
  return { frame: { x: width / 2, y: height / 2, width, height, angle: 0 }, cropBox };
}
