import { CIC_LENGTH, OCR_LENGTH, sexes } from '@voter/rules';

import { getQuantile, sum } from '../statistics';
import {
  DIGITS,
  FILLER,
  getLineText,
  getText,
  LETTERS,
  type Distribution,
  type Glyph,
} from '../text/glyph';
import { createTemplate, matchTemplate, restrictDistribution } from '../text/template';

const CHECK_DIGIT_WEIGHTS = [7, 3, 1];
const OPTIONAL_DATA_LENGTH = 11;
const MAX_CIC_ERROR_COUNT = 2.5;
const MAX_OCR_ERROR_COUNT = 1.5;
const MAX_DATES_ERROR_COUNT = 2.5;
// In character pitches.
const MAX_REGULAR_ADVANCE = 1.75;
const ADVANCE_TOLERANCE = 0.7;
const DROPPED_FILLER: Distribution = { [FILLER]: 0.5 };
const CERTAIN_FILLER: Distribution = { [FILLER]: 1 };

const COUNTRY_CODE = 'MEX';
/** YYMMDD and a check digit. */
const DATE_MASK = '9999999';
const SEX_INDEX = DATE_MASK.length;
const CIC_TEMPLATE = createTemplate(`${COUNTRY_CODE}${'9'.repeat(CIC_LENGTH + 1)}<`);
const OCR_TEMPLATE = createTemplate(`<${'9'.repeat(OCR_LENGTH)}`);
const DATES_TEMPLATE = [
  ...createTemplate(DATE_MASK),
  sexes.join('') + FILLER,
  ...createTemplate(DATE_MASK + COUNTRY_CODE),
];

export interface MrzNumber {
  digits: Distribution[];
  /** Whether the check digit that covers the number is right. */
  isVerified: boolean;
}

export interface Mrz {
  cic?: MrzNumber;
  ocr?: MrzNumber;
  /** YYMMDD. */
  birthDate?: MrzNumber;
  /** YYMMDD. */
  expiryDate?: MrzNumber;
  sex?: Distribution;
  /** Letters and fillers. */
  name: Distribution[];
}

/** As ICAO 9303 defines it. */
function calculateCheckDigit(text: string): string {
  const terms = Array.from(
    text.replaceAll(FILLER, '0'),
    (character, index) => parseInt(character, 36) * (CHECK_DIGIT_WEIGHTS[index % 3] ?? 0),
  );
  return String(sum(terms) % 10);
}

function endsInCheckDigit(distributions: readonly Distribution[]): boolean {
  const text = getText(distributions);
  return text.slice(-1) === calculateCheckDigit(text.slice(0, -1));
}

function toMrzNumber(digitsAndCheckDigit: readonly Distribution[]): MrzNumber {
  return {
    digits: digitsAndCheckDigit.slice(0, -1),
    isVerified: endsInCheckDigit(digitsAndCheckDigit),
  };
}

/** The font is monospaced, so a gap shows how many characters the model dropped there. */
function fillGaps(glyphs: readonly Glyph[]): Glyph[] {
  const advances = glyphs.map((glyph, index) => (glyphs[index + 1]?.x ?? glyph.x) - glyph.x);
  const median = getQuantile(advances, 0.5);
  const regularAdvances = advances.filter(
    (advance) => advance > 0 && advance < MAX_REGULAR_ADVANCE * median,
  );
  const pitch = sum(regularAdvances) / regularAdvances.length;

  return glyphs.flatMap((glyph, index) => {
    const droppedCount = Math.floor((advances[index] ?? 0) / pitch - ADVANCE_TOLERANCE);
    // Runs of fillers are what the model drops from a legible line.
    const isInFillerRun = getLineText(glyphs.slice(index, index + 2)).includes(FILLER);
    const dropped: Glyph = { ...glyph, distribution: isInFillerRun ? DROPPED_FILLER : {} };
    return [glyph, ...Array.from({ length: droppedCount }, () => dropped)];
  });
}

/** The optional data and the composite check digit that end line 2. */
function parseTail(glyphs: readonly Glyph[]): Distribution[] {
  return glyphs
    .slice(0, OPTIONAL_DATA_LENGTH + 1)
    .map(({ distribution }) => restrictDistribution(distribution, DIGITS + FILLER));
}

export function parseMrz(lines: readonly (readonly Glyph[])[]): Mrz {
  const [firstLine = [], secondLine = [], thirdLine = []] = lines.map(fillGaps);
  const cicMatch = matchTemplate(firstLine, CIC_TEMPLATE, MAX_CIC_ERROR_COUNT);
  const cic = cicMatch?.distributions.slice(COUNTRY_CODE.length, -1);
  const ocrMatch = matchTemplate(firstLine, OCR_TEMPLATE, MAX_OCR_ERROR_COUNT);
  const ocr = ocrMatch?.distributions.slice(1);
  // With a digit too many, the number may be shifted, which a check digit misses one time in ten.
  const hasSurplusDigit = /^\d/.test(getLineText(firstLine.slice(ocrMatch?.end)));
  const dates = matchTemplate(secondLine, DATES_TEMPLATE, MAX_DATES_ERROR_COUNT);
  const birthDate = dates?.distributions.slice(0, SEX_INDEX);
  const expiryDate = dates?.distributions.slice(SEX_INDEX + 1, -COUNTRY_CODE.length);
  const tail = parseTail(secondLine.slice(dates?.end));

  const compositeParts = [cic, [CERTAIN_FILLER, CERTAIN_FILLER], ocr, birthDate, expiryDate, tail];
  const hasValidComposite =
    !hasSurplusDigit &&
    !compositeParts.includes(undefined) &&
    tail.length > OPTIONAL_DATA_LENGTH &&
    endsInCheckDigit(compositeParts.flatMap((part) => part ?? []));

  return {
    cic: cic && toMrzNumber(cic),
    ocr: ocr && { digits: ocr, isVerified: hasValidComposite },
    birthDate: birthDate && toMrzNumber(birthDate),
    expiryDate: expiryDate && toMrzNumber(expiryDate),
    sex: dates?.distributions[SEX_INDEX],
    name: thirdLine.map((glyph) => restrictDistribution(glyph.distribution, LETTERS + FILLER)),
  };
}
