import {
  getAspectRatio,
  getStartPoint,
  padBox,
  toBoxOffset,
  toPhotoPoint,
  type Box,
  type Point,
} from '../image/box';
import { sortBy } from '../statistics';
import { getLineText } from '../text/glyph';
import type { ReadLine } from '../text/line-reader';
import { findLabel } from './labels';
import {
  parseFinalYear,
  parsePopulationCode,
  parsePrintedDate,
  parseSex,
  parseVoterKey,
  parseYearRange,
  type ParseField,
} from './parse-fields';

const MAX_VALUE_DISTANCE_IN_CAP_HEIGHTS = 2.6;
const LINE_EXTENSION_IN_CAP_HEIGHTS = 3;
// Layouts differ more along a row than between rows.
const HORIZONTAL_OFFSET_WEIGHT = 0.25;
const LENGTH_ERROR_WEIGHT = 6;

export type PrintedField = 'voterKey' | 'populationCode' | 'validity' | 'birthDate' | 'sex';

/** The upright text lines of a front. */
export interface Page {
  lines: readonly Box[];
  readLine: ReadLine;
  /** Where the voter key's row starts. Its height is the usual cap height. */
  origin: Box;
}

export interface FieldLocation {
  line: Box;
  parse: ParseField;
}

interface FieldSearch {
  /** Recognizes a value by its pattern alone. */
  parseValue: ParseField;
  /** Recognizes a value that its label has identified. */
  parseLabeledValue?: ParseField;
  /** Matches a misread value, whose line is then read again at a higher resolution. */
  misreadPattern?: RegExp;
  /** In cap heights from the origin. Nearer lines are read first, which only saves time. */
  usualStarts: Point[];
  usualAspectRatios: [min: number, max: number];
  maxLineCount: number;
}

const SEARCHES: Record<PrintedField, FieldSearch> = {
  voterKey: {
    parseValue: parseVoterKey,
    misreadPattern: /[A-Z]{2}\d{5,8}[HMX]\d{1,3}$|[A-Z]{6}\d{7}/,
    usualStarts: [{ x: 4, y: 0 }],
    usualAspectRatios: [24, 45],
    maxLineCount: 12,
  },
  populationCode: {
    parseValue: parsePopulationCode,
    misreadPattern: /[A-Z]{3}\d{5,6}[HMX][A-Z]{3}/,
    usualStarts: [{ x: 2, y: 3 }],
    usualAspectRatios: [11, 45],
    maxLineCount: 8,
  },
  validity: {
    parseValue: parseYearRange,
    parseLabeledValue: parseFinalYear,
    usualStarts: [{ x: 22, y: 9 }],
    usualAspectRatios: [5, 40],
    maxLineCount: 8,
  },
  birthDate: {
    parseValue: parsePrintedDate,
    misreadPattern: /^\d+\/\d*(19|20)\d\d$/,
    usualStarts: [
      { x: 0, y: 8 },
      { x: 28, y: -12 },
    ],
    usualAspectRatios: [5, 10],
    maxLineCount: 6,
  },
  sex: {
    parseValue: (glyphs) => findLabel(glyphs, 'sex') && parseSex(glyphs),
    parseLabeledValue: parseSex,
    usualStarts: [{ x: 32, y: -12 }],
    usualAspectRatios: [2, 7],
    maxLineCount: 3,
  },
};

function getLineCost(line: Box, { origin }: Page, search: FieldSearch): number {
  const start = toBoxOffset(origin, getStartPoint(line));
  const distances = search.usualStarts.map(({ x, y }) =>
    Math.hypot(
      HORIZONTAL_OFFSET_WEIGHT * (start.x / origin.height - x),
      start.y / origin.height - y,
    ),
  );
  const [min, max] = search.usualAspectRatios;
  const lengthError = Math.max(1, min / getAspectRatio(line), getAspectRatio(line) / max);
  return Math.min(...distances) + LENGTH_ERROR_WEIGHT * Math.log(lengthError);
}

/** The lines just beside `label`, then those just under it. */
function listValueLines(label: Box, lines: readonly Box[]): Box[] {
  const valueLines = lines.filter((line) => {
    const { x, y } = toBoxOffset(label, line);
    const gap = Math.abs(x) - (label.width + line.width) / 2;
    const maxDistance = MAX_VALUE_DISTANCE_IN_CAP_HEIGHTS * line.height;
    return Math.abs(y) < line.height / 2
      ? x > 0 && gap < maxDistance
      : y > 0 && y < maxDistance && gap < 0;
  });
  return sortBy(valueLines, (line) => -toBoxOffset(label, line).x);
}

/** The detector often misses a lone letter or the end of a line. */
function extendToRight(line: Box): Box {
  const padding = (LINE_EXTENSION_IN_CAP_HEIGHTS / 2) * line.height;
  return { ...padBox(line, padding, 0), ...toPhotoPoint(line, { x: padding, y: 0 }) };
}

/** Reads the likeliest lines until one holds the field's pattern or its label. */
export async function findField(
  field: PrintedField,
  page: Page,
  maxLineCount = SEARCHES[field].maxLineCount,
): Promise<FieldLocation | undefined> {
  const { lines, readLine } = page;
  const { parseValue, parseLabeledValue = parseValue, misreadPattern } = SEARCHES[field];
  const rankedLines = sortBy(lines, (line) => getLineCost(line, page, SEARCHES[field]));

  for (const line of rankedLines.slice(0, maxLineCount)) {
    const glyphs = await readLine(line);
    if (parseValue(glyphs) ?? misreadPattern?.test(getLineText(glyphs)))
      return { line, parse: parseValue };
    if (!findLabel(glyphs, field)) continue;

    for (const valueLine of [line, ...listValueLines(line, lines), extendToRight(line)]) {
      if (parseLabeledValue(await readLine(valueLine))) {
        return { line: valueLine, parse: parseLabeledValue };
      }
    }
  }
  return undefined;
}
