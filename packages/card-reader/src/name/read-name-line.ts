import type { Estimate } from '../fields/estimate';
import type { Box } from '../image/box';
import type { Photo } from '../image/photo';
import { getQuantile } from '../statistics';
import {
  discountGlyph,
  getCharacter,
  getMinConfidence,
  LETTERS,
  type Distribution,
  type Glyph,
} from '../text/glyph';
import { readWithRetries, type ReadLine } from '../text/line-reader';
import { restrictDistribution } from '../text/template';
import { detectMark } from './detect-mark';
import { CAP_HEIGHT, CAP_TOP, createInkStrip, measureInk, type InkStrip } from './ink-strip';
import { segmentLetters, type LetterSegment } from './segment-letters';

const NAME_CHARACTERS = `${LETTERS}-'.`;
const MAX_ABBREVIATION_LENGTH = 3;
const GOAL_CONFIDENCE = 0.85;
// A wider gap separates the name from another field in the same row.
const MAX_ADVANCE_IN_CAP_HEIGHTS = 3;
// Beyond the usual gap between letters, in letter widths.
const MIN_WORD_GAP = 0.2;
// The model drops most spaces, but gives them a probability that it gives to no other gap.
const MIN_SPACE_PROBABILITY = 0.03;
// Where the gap and the model disagree, the sum of the gap and the probability must exceed this.
const MIN_SPACE_SCORE = 1.4 * MIN_WORD_GAP;
// More ink than this just after the last letter is a letter that was not read.
const MAX_TRAILING_INK = 0.28;

/** A letter or a punctuation sign of the printed name. */
export interface NameLetter {
  distribution: Distribution;
  startsWord: Estimate<boolean>;
  hasMark: Estimate<boolean>;
}

function parseName(glyphs: readonly Glyph[], capHeight: number): Glyph[] {
  const end = glyphs.findIndex(
    ({ x }, index) => x - (glyphs[index - 1]?.x ?? x) > MAX_ADVANCE_IN_CAP_HEIGHTS * capHeight,
  );
  return glyphs.slice(0, end === -1 ? undefined : end).map((glyph) => ({
    ...glyph,
    distribution: restrictDistribution(glyph.distribution, NAME_CHARACTERS),
  }));
}

function detectSpace(extraGap: number, spaceProbability: number): Estimate<boolean> {
  const isGapWide = extraGap > MIN_WORD_GAP;
  const isSpacePredicted = spaceProbability > MIN_SPACE_PROBABILITY;
  if (isGapWide === isSpacePredicted) return { value: isGapWide, isSure: true };
  return { value: extraGap + spaceProbability > MIN_SPACE_SCORE, isSure: false };
}

/** A period ends an abbreviation (MA.) and other signs join letters. The rest are specks. */
function removeSpecks(letters: readonly NameLetter[]): NameLetter[] {
  let wordLength = 0;
  return letters.filter(({ distribution, startsWord }, index) => {
    wordLength = startsWord.value ? 0 : wordLength + 1;
    const character = getCharacter(distribution);
    if (character === '.') return wordLength > 0 && wordLength <= MAX_ABBREVIATION_LENGTH;
    return !"-'".includes(character) || (index > 0 && index < letters.length - 1);
  });
}

function hasInkAfter(strip: InkStrip, { right }: LetterSegment): boolean {
  const start = right + CAP_HEIGHT / 4;
  const ink = measureInk(strip, start, start + CAP_HEIGHT / 2, CAP_TOP, CAP_TOP + CAP_HEIGHT);
  return ink > MAX_TRAILING_INK;
}

/** Adds what the pixels show and the model does not: spaces, marks, and letters that it dropped. */
function inspectGlyphs(strip: InkStrip, glyphs: readonly Glyph[]): NameLetter[] {
  const spans = segmentLetters(strip, glyphs);
  const gaps = spans.map(({ left }, index) => left - (spans[index - 1]?.right ?? left));
  const widths = spans.map(({ left, right }) => right - left);
  const usualGap = getQuantile(gaps.slice(1), 0.5);
  const usualWidth = getQuantile(widths, 0.6);

  return glyphs.flatMap((glyph, index) => {
    const span = spans[index];
    if (!span) return [];
    const hasUnreadInk = span.isTooWide || (index === spans.length - 1 && hasInkAfter(strip, span));
    const extraGap = ((gaps[index] ?? 0) - usualGap) / usualWidth;
    return {
      distribution: (hasUnreadInk ? discountGlyph(glyph) : glyph).distribution,
      startsWord: detectSpace(extraGap, glyph.spaceProbability),
      hasMark: detectMark(strip, span),
    };
  });
}

export async function readNameLine(
  photo: Photo,
  line: Box,
  readLine: ReadLine,
): Promise<NameLetter[]> {
  const strip = createInkStrip(photo, line);
  const letters = await readWithRetries(
    async (style) => {
      const glyphs = parseName(await readLine(line, style), line.height);
      return removeSpecks(inspectGlyphs(strip, glyphs));
    },
    (name) => getMinConfidence(name.map(({ distribution }) => distribution)),
    GOAL_CONFIDENCE,
  );
  return letters.map((letter, index) =>
    index === 0 ? { ...letter, startsWord: { value: true, isSure: true } } : letter,
  );
}
