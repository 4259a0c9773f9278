import { getStartPoint, orientBox, toBoxOffset, type Box } from '../image/box';
import { getQuantile, maxBy } from '../statistics';

const MAX_ANGLE_DIFFERENCE = 0.12;
const MAX_COLUMN_LENGTH = 16;
// Perspective slants a column. This is its vertical distance for each pixel of horizontal offset.
const MIN_COLUMN_SLOPE = 5;
const MIN_RAGGED_WIDTH_SHARE = 0.125;
// In cap heights.
const MAX_LINE_LENGTH = 55;
const MAX_INDENT = 1.2;
const MAX_ROW_PITCH = 7;
const MAX_CLOSE_ROW_PITCH = 3.2;
const MIN_RAGGED_DIFFERENCE = 1.5;

/** Lines that share their left edge, from top to bottom. */
export type Column = readonly [Box, ...Box[]];

export function fitsOnCard(line: Box): boolean {
  return line.width <= MAX_LINE_LENGTH * line.height;
}

/** The distance from one line of a column down to another, in photo pixels. */
export function getRowPitch(upper: Box, lower: Box): number {
  return toBoxOffset(upper, getStartPoint(lower)).y;
}

/** The height of a column's values, which are larger than its labels. */
export function getCapHeight(column: Column): number {
  const heights = column.map(({ height }) => height);
  return getQuantile(heights, 0.6);
}

/** The angle of a column's longest line, which has the smallest error. */
export function getColumnAngle(column: Column): number {
  return (maxBy(column, ({ width }) => width) ?? column[0]).angle;
}

function isAlignedBelow(line: Box, other: Box): boolean {
  if (Math.cos(other.angle - line.angle) < Math.cos(MAX_ANGLE_DIFFERENCE)) return false;
  const height = Math.max(line.height, other.height);
  const { x, y } = toBoxOffset(line, getStartPoint(other));
  const isAligned = Math.abs(x + line.width / 2) < MAX_INDENT * height + y / MIN_COLUMN_SLOPE;
  return isAligned && y > height / 2 && y < MAX_ROW_PITCH * height;
}

/** Gives the column that starts at each of `lines`. */
export function listColumns(lines: readonly Box[]): Column[] {
  const nextLines = new Map(
    lines.map((line) => {
      const below = lines.filter((other) => isAlignedBelow(line, other));
      return [line, maxBy(below, (other) => -getRowPitch(line, other))];
    }),
  );
  return lines.map((line) => {
    const column: [Box, ...Box[]] = [line];
    for (
      let next = nextLines.get(line);
      next && !column.includes(next);
      next = nextLines.get(next)
    ) {
      column.push(next);
    }
    return column;
  });
}

/** Counts the closely set lines that differ in length from the one above, as prose rarely does. */
export function countRaggedLines(column: Column): number {
  return column.filter((line, index) => {
    const above = column[index - 1] ?? line;
    return (
      getRowPitch(above, line) < MAX_CLOSE_ROW_PITCH * Math.max(line.height, above.height) &&
      Math.abs(line.width - above.width) >
        Math.max(MIN_RAGGED_DIFFERENCE * line.height, MIN_RAGGED_WIDTH_SHARE * line.width)
    );
  }).length;
}

/**
 * Finds the column of name, address and codes that every model of card has on its front. The
 * column is aligned left, so its lines come back turned the right way up.
 */
export function findMainColumn(lines: readonly Box[]): Column | undefined {
  const bothWays = lines
    .filter(fitsOnCard)
    .flatMap((line) => [line, orientBox(line, line.angle + Math.PI)]);
  return maxBy(listColumns(bothWays), (column) => {
    const surplusCount = Math.max(0, column.length - MAX_COLUMN_LENGTH);
    const tieBreaker = column.length / 100;
    return countRaggedLines(column) - surplusCount + tieBreaker;
  });
}
