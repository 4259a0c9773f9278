import type { Point } from '../../device/render-signature';

export type Stroke = readonly Point[];

/** Strokes use these fixed coordinates, so that a drawing survives a turn of the phone. */
export const padSize = { width: 900, height: 500 };

const MIN_EXTENT = padSize.width / 10;

/** A stray tap or a tiny slip of the finger is not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const [origin, ...points] = strokes.flat();
  if (!origin) return false;
  return points.some(({ x, y }) => Math.hypot(x - origin.x, y - origin.y) >= MIN_EXTENT);
}

export function toSvgPath(strokes: readonly Stroke[]): string {
  // `h0` gives a single point a segment, which the round cap draws as a dot.
  return strokes.map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}h0`).join('');
}
