import { expect, test } from 'vitest';

import { CAP_HEIGHT, CAP_TOP } from './ink-strip';
import { segmentLetters } from './segment-letters';

const width = 120;
const height = 2 * CAP_TOP + CAP_HEIGHT;
// The columns that the letters of RIOS cover.
const printedSpans = [
  { left: 24, right: 42 },
  { left: 45, right: 50 },
  { left: 53, right: 73 },
  { left: 76, right: 94 },
];
const pixels = new Uint8Array(width * height).map((_, index) =>
  printedSpans.some(({ left, right }) => index % width >= left && index % width < right) ? 0 : 255,
);

function segmentGlyphs(columnsByLetter) {
  const glyphs = Object.entries(columnsByLetter).map(([letter, column]) => ({
    distribution: { [letter]: 1 },
    x: column - width / 2,
  }));
  return segmentLetters({ width, height, pixels, scale: 1 }, glyphs);
}

test('a narrow letter is located even when the model places it on its neighbor', () => {
  expect(segmentGlyphs({ R: 36, I: 54, O: 66, S: 84 })).toEqual(
    printedSpans.map((span) => ({ ...span, isTooWide: false })),
  );
});

test('a narrow letter that the model dropped makes a segment too wide', () => {
  const segments = segmentGlyphs({ R: 33, O: 63, S: 85 });

  expect(segments.filter((segment) => segment.isTooWide)).not.toEqual([]);
});
