import type { DocumentFile } from './device';
import { encodeGreyscalePng, type GreyscaleImage } from './encode-png';

export interface Point {
  x: number;
  y: number;
}

/** Strokes in the coordinates of a pad of `width` by `height`. */
interface SignatureDrawing {
  width: number;
  height: number;
  strokes: readonly (readonly Point[])[];
}

const LONG_SIDE_PIXELS = 1000;
const PEN_RADIUS_PIXELS = 3.5;
const WHITE = 255;

/** Draws in plain JavaScript, so the image is black on white on every platform and in dark mode. */
export function renderSignature(drawing: SignatureDrawing): DocumentFile {
  const scale = LONG_SIDE_PIXELS / Math.max(drawing.width, drawing.height);
  const width = Math.round(drawing.width * scale);
  const height = Math.round(drawing.height * scale);
  const image = { width, height, pixels: new Uint8Array(width * height).fill(WHITE) };

  for (const stroke of drawing.strokes) {
    const points = stroke.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
    points.forEach((point, index) => drawSegment(image, points[index - 1] ?? point, point));
  }
  return { bytes: encodeGreyscalePng(image), format: 'png' };
}

function drawSegment(image: GreyscaleImage, start: Point, end: Point): void {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)));
  for (let step = 1; step <= stepCount; step++) {
    drawDot(image, {
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    });
  }
}

function drawDot({ width, height, pixels }: GreyscaleImage, center: Point): void {
  const left = Math.max(0, Math.floor(center.x - PEN_RADIUS_PIXELS));
  const right = Math.min(width - 1, Math.ceil(center.x + PEN_RADIUS_PIXELS));
  const top = Math.max(0, Math.floor(center.y - PEN_RADIUS_PIXELS));
  const bottom = Math.min(height - 1, Math.ceil(center.y + PEN_RADIUS_PIXELS));

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      // The ink fades to white over the outermost pixel, which smooths the edge.
      const fade = Math.max(0, Math.hypot(x - center.x, y - center.y) - (PEN_RADIUS_PIXELS - 1));
      const index = y * width + x;
      pixels[index] = Math.min(pixels[index] ?? WHITE, fade * WHITE);
    }
  }
}
