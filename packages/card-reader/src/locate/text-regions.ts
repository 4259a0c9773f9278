import {
  enclosePoints,
  getAxisDifference,
  getCorners,
  orientBox,
  toBoxOffset,
  toPhotoPoint,
  type Box,
} from '../image/box';
import { getQuantile, maxBy, sortBy, sum } from '../statistics';
import {
  countRaggedLines,
  findMainColumn,
  fitsOnCard,
  getCapHeight,
  getColumnAngle,
} from './columns';
import type { LetterChain } from './letter-chains';

const MAX_ANGLE_DIFFERENCE = 0.1;
const MAX_HEIGHT_RATIO = 2.5;
const MAX_GAP_IN_CAP_HEIGHTS = 5;
const MIN_LETTER_COUNT = 10;
const MIN_RAGGED_LINE_COUNT = 4;
export const FRONT_TEXT_WIDTH_IN_CAP_HEIGHTS = 41;
// Beyond this many letters a block is no likelier to be the card than the newspaper under it.
const TYPICAL_LETTER_COUNT = 90;
// Any texture has chains of this length by chance, so only the letters beyond it count.
const NOISE_CHAIN_LENGTH = 4;

/** A block of parallel text lines. Its angle leaves open whether the text is upside down. */
export interface TextRegion extends Box {
  capHeight: number;
}

function areInSameBlock(first: LetterChain, second: LetterChain): boolean {
  if (Math.abs(getAxisDifference(first.angle, second.angle)) > MAX_ANGLE_DIFFERENCE) return false;
  const height = Math.max(first.height, second.height);
  const offset = toBoxOffset(first, second);
  const gap = Math.max(Math.abs(offset.x) - (first.width + second.width) / 2, Math.abs(offset.y));
  return (
    height < MAX_HEIGHT_RATIO * Math.min(first.height, second.height) &&
    gap < MAX_GAP_IN_CAP_HEIGHTS * height
  );
}

function groupChains(chains: readonly LetterChain[]): LetterChain[][] {
  const ungrouped = new Set(chains);
  const blocks: LetterChain[][] = [];
  for (const seed of ungrouped) {
    ungrouped.delete(seed);
    const block = [seed];
    // A breadth-first search: iteration reaches the members that it appends.
    for (const member of block) {
      for (const chain of ungrouped) {
        if (!areInSameBlock(member, chain)) continue;
        ungrouped.delete(chain);
        block.push(chain);
      }
    }
    blocks.push(block);
  }
  return blocks;
}

/** Repeats each chain once for each of its letters, so that statistics are weighted by letter. */
function repeatByLetter(block: readonly LetterChain[]): LetterChain[] {
  return block.flatMap((chain) => new Array<LetterChain>(chain.letterCount).fill(chain));
}

function scoreBlock(block: readonly LetterChain[], frame: Box): number {
  const letterCount = sum(block.map((chain) => chain.letterCount - NOISE_CHAIN_LENGTH));
  const distances = repeatByLetter(block).map(({ x, y }) => Math.hypot(x - frame.x, y - frame.y));
  const centrality = 1 - getQuantile(distances, 0.5) / Math.hypot(frame.width, frame.height);
  return Math.min(letterCount, TYPICAL_LETTER_COUNT) * centrality;
}

function encloseBlock(block: readonly LetterChain[]): TextRegion {
  const letters = repeatByLetter(block);
  const referenceAngle = maxBy(block, (chain) => chain.letterCount)?.angle ?? 0;
  const angles = letters.map((chain) => orientBox(chain, referenceAngle).angle);
  const heights = letters.map((chain) => chain.height);
  return {
    ...enclosePoints(block.flatMap(getCorners), getQuantile(angles, 0.5)),
    capHeight: getQuantile(heights, 0.5),
  };
}

/** The area to the right of a front's main column, which excludes text on the surface beneath. */
export function findColumnRegion(lines: readonly Box[]): TextRegion | undefined {
  const column = findMainColumn(lines);
  if (!column || countRaggedLines(column) < MIN_RAGGED_LINE_COUNT) return undefined;
  const box = enclosePoints(column.flatMap(getCorners), getColumnAngle(column));
  const capHeight = getCapHeight(column);
  const width = Math.max(box.width, FRONT_TEXT_WIDTH_IN_CAP_HEIGHTS * capHeight);
  return { ...box, ...toPhotoPoint(box, { x: (width - box.width) / 2, y: 0 }), width, capHeight };
}

/** Lists the regions that may hold a card's text, the likeliest first. */
export function findTextRegions(chains: readonly LetterChain[], frame: Box): TextRegion[] {
  const blocks = groupChains(chains.filter(fitsOnCard)).filter(
    (block) => repeatByLetter(block).length >= MIN_LETTER_COUNT,
  );
  const blockRegions = sortBy(blocks, (block) => -scoreBlock(block, frame)).map(encloseBlock);
  return [findColumnRegion(chains), ...blockRegions].filter((region) => region !== undefined);
}
