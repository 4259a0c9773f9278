import {
  getAspectRatio,
  getAxisDifference,
  orientBox,
  padBox,
  toBoxOffset,
  type Box,
} from '../image/box';
import { extendLine, joinLines } from '../locate/join-lines';
import { maxBy, sortBy } from '../statistics';

const TYPICAL_ASPECT_RATIO = 30;
const MIN_ASPECT_RATIO = 18;
const MAX_ASPECT_RATIO = 48;
const MAX_JOINED_ASPECT_RATIO = 40;
// Glare, a shadow's edge or a run of fillers can break a line.
const MAX_GAP_IN_CAP_HEIGHTS = 10;
const MAX_ANGLE_DIFFERENCE = 0.07;
const MIN_PITCH_IN_CAP_HEIGHTS = 1.1;
const MAX_PITCH_IN_CAP_HEIGHTS = 2.8;
// From the center of a line to the farther end of an adjacent one.
const MAX_END_OFFSET_IN_LINE_WIDTHS = 0.6;
const MAX_ISOLATION_BONUS = 0.4;

export type MrzBlock = readonly [Box, Box, Box];

interface Candidate {
  block: MrzBlock;
  cost: number;
}

/** The line one row above (`direction` -1) or below (1). Glare may have shortened it. */
function findAdjacentLine(line: Box, direction: number, lines: readonly Box[]): Box | undefined {
  const adjacentLines = lines.filter((other) => {
    if (Math.abs(getAxisDifference(line.angle, other.angle)) > MAX_ANGLE_DIFFERENCE) return false;
    const offset = toBoxOffset(line, other);
    const pitch = (direction * offset.y) / Math.max(line.height, other.height);
    return (
      pitch > MIN_PITCH_IN_CAP_HEIGHTS &&
      pitch < MAX_PITCH_IN_CAP_HEIGHTS &&
      Math.abs(offset.x) + other.width / 2 < MAX_END_OFFSET_IN_LINE_WIDTHS * line.width
    );
  });
  const nearest = maxBy(adjacentLines, (other) => other.width / toBoxOffset(line, other).y ** 2);
  return nearest && orientBox(nearest, line.angle);
}

function listAdjacentLines(fullLine: Box, direction: number, lines: readonly Box[]): Box[] {
  const first = findAdjacentLine(fullLine, direction, lines);
  const second = first && findAdjacentLine(extendLine(first, fullLine), direction, lines);
  return [first, second].filter((line) => line !== undefined);
}

/** Lists the stacks of three lines that include `fullLine`. */
function listCandidates(fullLine: Box, lines: readonly Box[]): Candidate[] {
  const stack = [
    ...listAdjacentLines(fullLine, -1, lines).reverse(),
    fullLine,
    ...listAdjacentLines(fullLine, 1, lines),
  ];
  const getLengthError = (line?: Box): number => Math.abs(1 - (line?.width ?? 0) / fullLine.width);
  const aspectError = Math.abs(Math.log(getAspectRatio(fullLine) / TYPICAL_ASPECT_RATIO));

  return stack.flatMap((middle, index): Candidate[] => {
    const [top, bottom] = [stack[index - 1], stack[index + 1]];
    if (!top || !bottom) return [];
    // Unlike a paragraph, the zone has no more lines of its length above or below it.
    const isolation = Math.min(getLengthError(stack[index - 2]), getLengthError(stack[index + 2]));
    const lengthError = Math.max(...[top, middle, bottom].map(getLengthError));
    // The first or last character is often missing from a line's box.
    const extendRow = (line: Box): Box =>
      padBox(extendLine(line, fullLine), fullLine.height / 2, 0);
    const block = [extendRow(top), extendRow(middle), extendRow(bottom)] as const;
    return [{ block, cost: lengthError + aspectError - Math.min(isolation, MAX_ISOLATION_BONUS) }];
  });
}

function isSameBlock([, first]: MrzBlock, [, second]: MrzBlock): boolean {
  const offset = toBoxOffset(first, second);
  return Math.abs(offset.y) < first.height / 2 && Math.abs(offset.x) < first.width / 2;
}

/** Finds the stacks of three long lines, the likeliest to be a machine-readable zone first. */
export function findMrzBlocks(fragments: readonly Box[]): MrzBlock[] {
  const lines = joinLines(fragments, MAX_GAP_IN_CAP_HEIGHTS, MAX_JOINED_ASPECT_RATIO);
  const candidates = lines
    .filter((line) => getAspectRatio(line) > MIN_ASPECT_RATIO)
    .filter((line) => getAspectRatio(line) < MAX_ASPECT_RATIO)
    .flatMap((fullLine) => listCandidates(fullLine, lines));
  const blocks = sortBy(candidates, ({ cost }) => cost).map(({ block }) => block);
  return blocks.filter((block) => blocks.find((other) => isSameBlock(other, block)) === block);
}
