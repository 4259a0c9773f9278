import type { Box, Point } from '../image/box';
import { findComponents, getExtent, measureMoments, type Moments } from '../image/components';
import type { GrayImage } from '../image/gray-image';
import { createInkMask } from '../image/ink-mask';
import { getQuantile, sortBy, sum } from '../statistics';

const MIN_LETTER_RUN_COUNT = 4;
const MIN_LETTER_AREA = 10;
const MAX_LETTER_SIZE = 200;
const MAX_BLOB_COUNT = 6000;
const MIN_CHAIN_LENGTH = 5;
const MAX_HEIGHT_RATIO = 1.8;
// In letter heights.
const NEIGHBOR_SEARCH_RADIUS = 2.5;
const MAX_LETTER_GAP = 0.9;
const MAX_BASELINE_OFFSET = 0.35;
// Dots, bars and pebbles fill their outline; letters are made of strokes and do not.
const MAX_LETTER_SOLIDITY = 0.85;
// Letters carry much of their ink at the top and bottom, so their moments overstate their height.
const CAP_HEIGHT_PER_EXTENT = 0.93;

/** A straight row of letter-like blobs of ink. `height` is the height of its capitals. */
export interface LetterChain extends Box {
  letterCount: number;
}

interface Blob {
  moments: Moments;
  size: number;
  neighbors: Blob[];
  isChained: boolean;
}

function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

function getSolidity({ area, varianceX, varianceY, covariance }: Moments): number {
  return area / (4 * Math.PI * Math.sqrt(varianceX * varianceY - covariance ** 2));
}

function findBlobs(image: GrayImage): Blob[] {
  const blobs = findComponents(createInkMask(image))
    .filter((component) => component.length >= MIN_LETTER_RUN_COUNT)
    .map((component): Blob => {
      const moments = measureMoments(component);
      const size = Math.max(getExtent(moments, 1, 0), getExtent(moments, 0, 1));
      return { moments, size, neighbors: [], isChained: false };
    })
    .filter(({ moments, size }) => moments.area >= MIN_LETTER_AREA && size <= MAX_LETTER_SIZE);
  const center = { x: image.width / 2, y: image.height / 2 };
  return sortBy(blobs, ({ moments }) => getDistance(moments, center)).slice(0, MAX_BLOB_COUNT);
}

function areAdjacentLetters(first: Moments, second: Moments): boolean {
  const distance = getDistance(first, second);
  const unitX = (second.x - first.x) / distance;
  const unitY = (second.y - first.y) / distance;
  const firstHeight = getExtent(first, -unitY, unitX);
  const secondHeight = getExtent(second, -unitY, unitX);
  const height = Math.max(firstHeight, secondHeight);
  const gap = distance - (getExtent(first, unitX, unitY) + getExtent(second, unitX, unitY)) / 2;
  return (
    height < MAX_HEIGHT_RATIO * Math.min(firstHeight, secondHeight) && gap < MAX_LETTER_GAP * height
  );
}

function linkNeighbors(blobs: readonly Blob[]): void {
  const sorted = sortBy(blobs, ({ moments }) => moments.x);
  sorted.forEach((blob, index) => {
    const radius = NEIGHBOR_SEARCH_RADIUS * blob.size;
    for (let otherIndex = index + 1; otherIndex < sorted.length; otherIndex++) {
      const other = sorted[otherIndex];
      if (!other || other.moments.x - blob.moments.x > radius) break;
      if (Math.abs(other.moments.y - blob.moments.y) > radius) continue;
      if (!areAdjacentLetters(blob.moments, other.moments)) continue;
      blob.neighbors.push(other);
      other.neighbors.push(blob);
    }
  });
}

/** The nearest free neighbor of `last` that continues the line from `first` through `last`. */
function findNextBlob(first: Blob, last: Blob): Blob | undefined {
  const length = getDistance(first.moments, last.moments);
  const unitX = (last.moments.x - first.moments.x) / length;
  const unitY = (last.moments.y - first.moments.y) / length;
  const maxOffset = MAX_BASELINE_OFFSET * getExtent(last.moments, -unitY, unitX);
  let next: Blob | undefined;
  let nextAdvance = Infinity;
  for (const neighbor of last.neighbors) {
    const x = neighbor.moments.x - last.moments.x;
    const y = neighbor.moments.y - last.moments.y;
    const advance = x * unitX + y * unitY;
    if (neighbor.isChained || advance < 1 || advance > nextAdvance) continue;
    if (Math.abs(y * unitX - x * unitY) > maxOffset) continue;
    next = neighbor;
    nextAdvance = advance;
  }
  return next;
}

function listFollowingBlobs(first: Blob, last: Blob): Blob[] {
  const blobs: Blob[] = [];
  for (let next = findNextBlob(first, last); next; next = findNextBlob(first, next)) {
    blobs.push(next);
  }
  return blobs;
}

function growChain(first: Blob, second: Blob): Blob[] {
  const following = listFollowingBlobs(first, second);
  const preceding = listFollowingBlobs(following.at(-1) ?? second, first);
  return [...preceding.reverse(), first, second, ...following];
}

function fitChain(letters: readonly Moments[]): LetterChain {
  const meanX = sum(letters.map(({ x }) => x)) / letters.length;
  const meanY = sum(letters.map(({ y }) => y)) / letters.length;
  const covariance = sum(letters.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const varianceDifference = sum(letters.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const unitX = Math.cos(angle);
  const unitY = Math.sin(angle);

  const edges = letters.flatMap((letter) => {
    const position = (letter.x - meanX) * unitX + (letter.y - meanY) * unitY;
    const halfWidth = getExtent(letter, unitX, unitY) / 2;
    return [position - halfWidth, position + halfWidth];
  });
  const start = Math.min(...edges);
  const end = Math.max(...edges);
  const heights = letters.map((letter) => getExtent(letter, -unitY, unitX));
  return {
    x: meanX + (unitX * (start + end)) / 2,
    y: meanY + (unitY * (start + end)) / 2,
    width: end - start,
    height: CAP_HEIGHT_PER_EXTENT * getQuantile(heights, 0.6),
    angle,
    letterCount: letters.length,
  };
}

/** Finds rows of text at any angle and size, without a model. It misses blurred or faint text. */
export function findLetterChains(image: GrayImage): LetterChain[] {
  const blobs = findBlobs(image);
  linkNeighbors(blobs);

  const chains: LetterChain[] = [];
  for (const first of blobs) {
    for (const second of first.neighbors) {
      if (first.isChained || second.isChained) continue;
      const chain = growChain(first, second);
      if (chain.length < MIN_CHAIN_LENGTH) continue;
      for (const blob of chain) blob.isChained = true;
      const letters = chain.map(({ moments }) => moments);
      if (getQuantile(letters.map(getSolidity), 0.5) < MAX_LETTER_SOLIDITY) {
        chains.push(fitChain(letters));
      }
    }
  }
  return chains;
}
