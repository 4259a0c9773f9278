export interface Point {
  x: number;
  y: number;
}

/** A rectangle in photo pixels, centered on (x, y) and turned clockwise by `angle` radians. */
export interface Box extends Point {
  width: number;
  height: number;
  angle: number;
}

/** An axis-aligned rectangle. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Converts an offset from the box's center, along the box's own axes, to photo coordinates. */
export function toPhotoPoint(box: Box, offset: Point): Point {
  const { x, y } = rotatePoint(offset, box.angle);
  return { x: box.x + x, y: box.y + y };
}

/** The inverse of `toPhotoPoint`. */
export function toBoxOffset(box: Box, point: Point): Point {
  return rotatePoint({ x: point.x - box.x, y: point.y - box.y }, -box.angle);
}

/** The middle of the box's left edge. */
export function getStartPoint(box: Box): Point {
  return toPhotoPoint(box, { x: -box.width / 2, y: 0 });
}

export function getCorners(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => toPhotoPoint(box, { x: across * box.width, y: down * box.height })),
  );
}

export function getAspectRatio(box: Box): number {
  return box.width / box.height;
}

export function padBox(box: Box, horizontal: number, vertical: number): Box {
  return { ...box, width: box.width + 2 * horizontal, height: box.height + 2 * vertical };
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The smallest box at `angle` that holds all of `points`. */
export function enclosePoints(points: readonly Point[], angle: number): Box {
  const { left, right, top, bottom } = getBounds(points.map((point) => rotatePoint(point, -angle)));
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle };
}

/** The signed angle, within a quarter turn, from one undirected axis to another. */
export function getAxisDifference(fromAngle: number, toAngle: number): number {
  const difference = toAngle - fromAngle;
  return difference - Math.PI * Math.round(difference / Math.PI);
}

/** The same rectangle, read in whichever of its two directions is nearer to `angle`. */
export function orientBox(box: Box, angle: number): Box {
  return { ...box, angle: angle + getAxisDifference(angle, box.angle) };
}
