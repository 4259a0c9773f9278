import { POPULATION_CODE_MASK, sexes, VOTER_KEY_MASK } from '@voter/rules';

import { POPULATION_CODE_SEX_INDEX, VOTER_KEY_SEX_INDEX } from '../fields/code-layout';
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
const MAX_DATE_ERROR_COUNT = 1;
const MAX_YEAR_RANGE_ERROR_COUNT = 0.8;
const MAX_YEAR_ERROR_COUNT = 0.6;
const CONSONANTS = LETTERS.replace(/[AEIOU]/g, '');
// Issued codes have digits in nearly all of their alphanumeric positions, so O and I are 0 and 1.
const ALPHANUMERICS = DIGITS + LETTERS.replace(/[OI]/g, '');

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
const YEAR_RANGE_TEMPLATE = [...YEAR_TEMPLATE, ...YEAR_TEMPLATE];

/** Finds a field's value in one line of text. */
export type ParseField = (glyphs: readonly Glyph[]) => Distribution[] | undefined;

function removePunctuation(glyphs: readonly Glyph[]): Glyph[] {
  return glyphs.filter((glyph) => /[\w<]/.test(getLineText([glyph])));
}

/** With its label's letters and some lookalikes, the other code can also match `template`. */
function parseCode(
  glyphs: readonly Glyph[],
  template: Template,
  otherTemplate: Template,
): Distribution[] | undefined {
  const [match, otherMatch] = [template, otherTemplate].map((candidate) =>
    matchTemplate(removePunctuation(glyphs), candidate, MAX_CODE_ERROR_COUNT),
  );
  if (!match || !otherMatch) return match?.distributions;
  const doOverlap = match.start < otherMatch.end && otherMatch.start < match.end;
  return doOverlap && otherMatch.errorCount <= match.errorCount ? undefined : match.distributions;
}

export const parseVoterKey: ParseField = (glyphs) =>
  parseCode(glyphs, VOTER_KEY_TEMPLATE, POPULATION_CODE_TEMPLATE);

export const parsePopulationCode: ParseField = (glyphs) =>
  parseCode(glyphs, POPULATION_CODE_TEMPLATE, VOTER_KEY_TEMPLATE);

/** Reads `dd/mm/yyyy`, and gives the digits in the order YYYYMMDD. */
export const parsePrintedDate: ParseField = (glyphs) => {
  const date = matchTemplate(glyphs, DATE_TEMPLATE, MAX_DATE_ERROR_COUNT)?.distributions;
  return date && [...date.slice(6), ...date.slice(3, 5), ...date.slice(0, 2)];
};

/** Gives the second year of a range such as `2023 - 2033`. */
export const parseYearRange: ParseField = (glyphs) =>
  matchTemplate(
    removePunctuation(glyphs).slice(-YEAR_RANGE_TEMPLATE.length),
    YEAR_RANGE_TEMPLATE,
    MAX_YEAR_RANGE_ERROR_COUNT,
  )?.distributions.slice(YEAR_TEMPLATE.length);

/** Gives the year, or the end of the range of years, with which the line ends. */
export const parseFinalYear: ParseField = (glyphs) =>
  matchTemplate(
    removePunctuation(glyphs).slice(-YEAR_TEMPLATE.length),
    YEAR_TEMPLATE,
    MAX_YEAR_ERROR_COUNT,
  )?.distributions;

/** Reads H, M, X or NB (given as X), alone or after its label. */
export const parseSex: ParseField = (glyphs) => {
  const letters = removePunctuation(glyphs);
  // Matches only the end of the label: SEXO, GÉNERO, SEX or GENDER.
  const value = /(?:^|[XR][O0]|SEX|DER)(NB|[HMX])$/.exec(getLineText(letters))?.[1];
  const confidence = getConfidence(letters.at(-1)?.distribution ?? {});
  return value ? [{ [value === 'NB' ? 'X' : value]: confidence }] : undefined;
};
