import {
  enclosePoints,
  getAxisDifference,
  getCorners,
  toBoxOffset,
  toPhotoPoint,
  type Box,
} from '../image/box';
import { sortBy } from '../statistics';

const MAX_ANGLE_DIFFERENCE = 0.15;
const MAX_HEIGHT_RATIO = 1.5;

/** Lengthens `line` along its own axis until it spans `other` too. */
export function extendLine(line: Box, other: Box): Box {
  const span = enclosePoints([line, other].flatMap(getCorners), line.angle);
  return {
    ...toPhotoPoint(line, { x: toBoxOffset(line, span).x, y: 0 }),
    width: span.width,
    height: Math.max(line.height, other.height),
    angle: line.angle,
  };
}

/** Joins collinear `fragments` at most `maxGap` apart. Both limits are in cap heights. */
export function joinLines(fragments: readonly Box[], maxGap: number, maxLength: number): Box[] {
  function continuesLine(line: Box, fragment: Box): boolean {
    const offset = toBoxOffset(line, fragment);
    const halfWidths = (line.width + fragment.width) / 2;
    const height = Math.min(line.height, fragment.height);
    return (
      Math.abs(getAxisDifference(line.angle, fragment.angle)) < MAX_ANGLE_DIFFERENCE &&
      Math.max(line.height, fragment.height) < MAX_HEIGHT_RATIO * height &&
      Math.abs(offset.y) < height / 2 &&
      Math.abs(offset.x) - halfWidths < maxGap * height &&
      Math.abs(offset.x) + halfWidths < maxLength * height
    );
  }

  const lines: Box[] = [];
  for (const fragment of sortBy(fragments, ({ width }) => -width)) {
    let joined = fragment;
    for (const line of lines.filter((candidate) => continuesLine(candidate, fragment))) {
      lines.splice(lines.indexOf(line), 1);
      joined = line.width > joined.width ? extendLine(line, joined) : extendLine(joined, line);
    }
    lines.push(joined);
  }
  return lines;
}
