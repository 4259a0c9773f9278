import { POPULATION_CODE_MASK, sexes, VOTER_KEY_MASK } from '@voter/rules';

import {
  DIGITS,
  getConfidence,
  getLineText,
  LETTERS,
  type Distribution,
  type Glyph,
} from '../text/glyph';
import { createTemplate, matchTemplate, type Template } from '../text/template';

const MAX_CODE_ERROR_COUNT = 1.5;
const CONSONANTS = LETTERS.replace(/[AEIOU]/g, '');
// Issued codes have digits in nearly all of their alphanumeric positions, so O and I are 0 and 1.
const ALPHANUMERICS = DIGITS + LETTERS.replace(/[OI]/g, '');

export const VOTER_KEY_SEX_INDEX = 14;
export const POPULATION_CODE_SEX_INDEX = 10;

function createCodeTemplate(mask: string, overrides: Record<number, string>): Template {
  return createTemplate(mask).map(
    (allowed, index) => overrides[index] ?? (mask[index] === '*' ? ALPHANUMERICS : allowed),
  );
}

const VOTER_KEY_TEMPLATE = createCodeTemplate(VOTER_KEY_MASK, {
  [VOTER_KEY_SEX_INDEX]: sexes.join(''),
});
const POPULATION_CODE_TEMPLATE = createCodeTemplate(POPULATION_CODE_MASK, {
  1: 'AEIOUX',
  [POPULATION_CODE_SEX_INDEX]: sexes.join(''),
  13: CONSONANTS,
  14: CONSONANTS,
  15: CONSONANTS,
});
const DATE_SEPARATORS = '/-.';
const DATE_TEMPLATE = [
  ...['0123', DIGITS, DATE_SEPARATORS],
  ...['01', DIGITS, DATE_SEPARATORS],
  ...['12', '09', DIGITS, DIGITS],
];
const YEAR_TEMPLATE = createTemplate('2099');

/** Finds a field's value in one line of text. */
export type ParseField = (glyphs: readonly Glyph[]) => Distribution[] | undefined;

function removePunctuation(glyphs: readonly Glyph[]): Glyph[] {
  return glyphs.filter((glyph) => /[\w<]/.test(getLineText([glyph])));
}

/** With its label's letters and some lookalikes, one code can pass for the other, its `rival`. */
function parseCode(
  glyphs: readonly Glyph[],
  template: Template,
  rival: Template,
): Distribution[] | undefined {
  const [match, rivalMatch] = [template, rival].map((candidate) =>
    matchTemplate(removePunctuation(glyphs), candidate, MAX_CODE_ERROR_COUNT),
  );
  if (!match || !rivalMatch) return match?.distributions;
  const doOverlap = match.start < rivalMatch.end && rivalMatch.start < match.end;
  return doOverlap && rivalMatch.errorCount <= match.errorCount ? undefined : match.distributions;
}

export const parseVoterKey: ParseField = (glyphs) =>
  parseCode(glyphs, VOTER_KEY_TEMPLATE, POPULATION_CODE_TEMPLATE);

export const parsePopulationCode: ParseField = (glyphs) =>
  parseCode(glyphs, POPULATION_CODE_TEMPLATE, VOTER_KEY_TEMPLATE);

/** Reads `dd/mm/yyyy`, and gives the digits in the order YYYYMMDD. */
export const parsePrintedDate: ParseField = (glyphs) => {
  const date = matchTemplate(glyphs, DATE_TEMPLATE, 1)?.distributions;
  return date && [...date.slice(6), ...date.slice(3, 5), ...date.slice(0, 2)];
};

/** Gives the second year of a range such as `2023 - 2033`. */
export const parseYearRange: ParseField = (glyphs) =>
  matchTemplate(
    removePunctuation(glyphs).slice(-8),
    [...YEAR_TEMPLATE, ...YEAR_TEMPLATE],
    0.8,
  )?.distributions.slice(4);

/** Gives the year, or the end of the range of years, with which the line ends. */
export const parseFinalYear: ParseField = (glyphs) =>
  matchTemplate(removePunctuation(glyphs).slice(-4), YEAR_TEMPLATE, 0.6)?.distributions;

/** Reads H, M, X or NB (given as X), alone or after its label. */
export const parseSex: ParseField = (glyphs) => {
  const letters = removePunctuation(glyphs);
  const value = /(?:^|[XR][O0]|SEX|DER)(NB|[HMX])$/.exec(getLineText(letters))?.[1];
  const confidence = getConfidence(letters.at(-1)?.distribution ?? {});
  return value ? [{ [value === 'NB' ? 'X' : value]: confidence }] : undefined;
};
