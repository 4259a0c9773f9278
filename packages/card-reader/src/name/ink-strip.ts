import { padBox, toPhotoPoint, type Box } from '../image/box';
import type { GrayImage } from '../image/gray-image';
import { flattenLighting } from '../image/lighting';
import type { Photo } from '../image/photo';
import { getQuantile } from '../statistics';

/** The height of the capitals in a strip, in pixels. */
export const CAP_HEIGHT = 24;
/** The row of a strip at which the capitals begin. */
export const CAP_TOP = 16;
const STRIP_HEIGHT = CAP_HEIGHT + 2 * CAP_TOP;
const LIGHTING_RADIUS = 9;
const MAX_STRIP_WIDTH = 1600;

/** A line of text, level and scaled so that its capitals fill known rows. */
export interface InkStrip extends GrayImage {
  /** Photo pixels for each strip pixel. */
  scale: number;
}

/** The mean darkness, from 0 to 1, of a rectangle. `right` and `bottom` are exclusive. */
export function measureInk(
  { pixels, width }: GrayImage,
  left: number,
  right: number,
  top: number,
  bottom: number,
): number {
  let total = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = Math.max(left, 0); x < Math.min(right, width); x++) {
      total += 255 - (pixels[y * width + x] ?? 255);
    }
  }
  return total / (255 * (right - left) * (bottom - top));
}

function cropStrip(photo: Photo, line: Box): InkStrip {
  const box = padBox(line, line.height, (CAP_TOP / CAP_HEIGHT) * line.height);
  const scale = line.height / CAP_HEIGHT;
  const width = Math.min(Math.round(box.width / scale), MAX_STRIP_WIDTH);
  const crop = photo.cropBox({ ...box, width: width * scale }, width, STRIP_HEIGHT);
  return { ...flattenLighting(crop, LIGHTING_RADIUS), scale };
}

/**
 * The darkest pixel of a row in a typical letter-wide window. A stem thus weighs as much as a
 * bar, and a lone accent or descender weighs nothing.
 */
function measureRow({ pixels, width }: InkStrip, left: number, right: number, y: number): number {
  const row = pixels.subarray(y * width, (y + 1) * width);
  const peaks: number[] = [];
  for (let x = left + CAP_HEIGHT / 4; x < right; x += CAP_HEIGHT / 2) {
    peaks.push(255 - Math.min(...row.subarray(x - CAP_HEIGHT / 2, x + CAP_HEIGHT / 2)));
  }
  return getQuantile(peaks, 0.4);
}

/** The rows, to a fraction of a pixel, between which the capitals lie in the given columns. */
function findCapitals(strip: InkStrip, left: number, right: number): [top: number, bottom: number] {
  const rows = Array.from({ length: STRIP_HEIGHT }, (_, y) => measureRow(strip, left, right, y));
  const middle = STRIP_HEIGHT / 2;
  const body = getQuantile(rows.slice(middle - CAP_HEIGHT / 3, middle + CAP_HEIGHT / 3), 0.5);
  const threshold = (body + Math.min(...rows)) / 2;

  function findEdge(step: number): number {
    let y = middle + (step * CAP_HEIGHT) / 8;
    while ((rows[y + step] ?? 0) > threshold) y += step;
    const [inside = 0, outside = 0] = [rows[y], rows[y + step]];
    return y + 0.5 + (inside > threshold ? (step * (inside - threshold)) / (inside - outside) : 0);
  }
  return [findEdge(-1), findEdge(1)];
}

/** Crops `line` after fitting it to its capitals, which the detector locates only roughly. */
export function createInkStrip(photo: Photo, line: Box): InkStrip {
  const rough = cropStrip(photo, line);
  const half = rough.width >> 1;
  const [leftTop, leftBottom] = findCapitals(rough, CAP_HEIGHT, half);
  const [rightTop, rightBottom] = findCapitals(rough, half, rough.width - CAP_HEIGHT);
  const leftCenter = (leftTop + leftBottom - STRIP_HEIGHT) / 2;
  const rightCenter = (rightTop + rightBottom - STRIP_HEIGHT) / 2;
  return cropStrip(photo, {
    ...toPhotoPoint(line, { x: 0, y: (rough.scale * (leftCenter + rightCenter)) / 2 }),
    width: line.width,
    height: (rough.scale * (leftBottom - leftTop + rightBottom - rightTop)) / 2,
    angle: line.angle + Math.atan2(rightCenter - leftCenter, half - CAP_HEIGHT),
  });
}
