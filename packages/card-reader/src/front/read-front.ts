import { hasValidCheckDigit } from '@voter/rules';

import { resolveVoterKey } from '../fields/resolve-codes';
import { getStartPoint, orientBox, toBoxOffset, toPhotoPoint, type Box } from '../image/box';
import { reachesEdge, type Photo } from '../image/photo';
import {
  findMainColumn,
  getCapHeight,
  getColumnAngle,
  listColumns,
  type Column,
} from '../locate/columns';
import { readNameLine, type NameLetter } from '../name/read-name-line';
import { maxBy, sum } from '../statistics';
import {
  discountGlyph,
  getConfidence,
  getMinConfidence,
  getText,
  type Distribution,
} from '../text/glyph';
import { readWithRetries, type ReadLine } from '../text/line-reader';
import { findField, type FieldLocation, type Page, type PrintedField } from './find-fields';
import { findNameLabel, findNameLines } from './find-name-lines';

const MIN_LEGIBLE_CONFIDENCE = 0.4;
const MIN_CODE_CONFIDENCE = 0.1;
const GOAL_SCORE = 0.7;
// From the voter key's row down to the last one, in cap heights.
const USUAL_LAST_ROW_OFFSET = 7;

export interface Front extends Partial<Record<PrintedField, Distribution[]>> {
  nameLines: NameLetter[][];
}

export function isFrontComplete({ nameLines, voterKey, populationCode }: Front): boolean {
  const hasOneSurname = getText(voterKey ?? []).includes('XX');
  return (
    nameLines.length >= (hasOneSurname ? 2 : 3) &&
    [voterKey, populationCode].every((code) => getMinConfidence(code) >= MIN_LEGIBLE_CONFIDENCE)
  );
}

/** Only the codes identify a voter card: one with every character legible, or traces of both. */
function hasCodes({ voterKey, populationCode }: Front): boolean {
  const codes = [voterKey, populationCode];
  return codes.every(Boolean) || codes.some((code) => getMinConfidence(code) > MIN_CODE_CONFIDENCE);
}

/** From 0 to 1. A code reaches the goal only if its cross-checks hold. */
function scoreField(field: PrintedField, front: Front): number {
  const confidence = getMinConfidence(front[field]);
  if (field === 'voterKey') return resolveVoterKey(front)?.isSure ? 1 : confidence / 2;
  if (field !== 'populationCode') return confidence;
  return (confidence + Number(hasValidCheckDigit(getText(front[field] ?? [])))) / 2;
}

/** A letter raises the score if it is more likely right than wrong, and otherwise lowers it. */
function scoreName(nameLines: readonly NameLetter[][]): number {
  return sum(nameLines.flat().map(({ distribution }) => getConfidence(distribution) - 0.5));
}

/** Keeps a value from being sure if the photo's edge may have cut it. */
function discountCutLines(readLine: ReadLine, photo: Photo): ReadLine {
  return async (line, style) => {
    const glyphs = await readLine(line, style);
    if (!reachesEdge(line, photo)) return glyphs;
    return [...glyphs.slice(0, -1), ...glyphs.slice(-1).map(discountGlyph)];
  };
}

function createPage(lines: readonly Box[], column: Column, readLine: ReadLine): Page {
  const lastLine = column.at(-1) ?? column[0];
  const angle = getColumnAngle(column);
  const lastRow = { ...getStartPoint(lastLine), width: 0, height: getCapHeight(column), angle };
  const keyRowStart = toPhotoPoint(lastRow, { x: 0, y: -USUAL_LAST_ROW_OFFSET * lastRow.height });
  return {
    lines: lines.map((line) => orientBox(line, angle)),
    readLine,
    origin: { ...lastRow, ...keyRowStart },
  };
}

/** Turns `lines` upright, or gives nothing if they show no sign of being a card's front. */
async function findPage(lines: readonly Box[], readLine: ReadLine): Promise<Page | undefined> {
  const mainColumn = findMainColumn(lines);
  if (!mainColumn) return undefined;
  const turnedLines = lines.map((line) => orientBox(line, mainColumn[0].angle + Math.PI));
  const turnedColumn = maxBy(listColumns(turnedLines), ({ length }) => length) ?? mainColumn;
  const pages = [mainColumn, turnedColumn].map((column) => createPage(lines, column, readLine));

  // Both orientations are tried on their likeliest lines before either is tried on more.
  for (const maxLineCount of [1, 3]) {
    for (const page of pages) {
      if (await findNameLabel(page, maxLineCount + 1)) return page;
      if (await findField('voterKey', page, maxLineCount)) return page;
    }
  }
  return undefined;
}

/** Reads a front from its detected lines, keeping whatever `previous` has read better. */
export async function readFront(
  photo: Photo,
  lines: readonly Box[],
  readWholeLine: ReadLine,
  previous?: Front,
): Promise<Front | undefined> {
  const readLine = discountCutLines(readWholeLine, photo);
  const page = await findPage(lines, readLine);
  if (!page) return previous;
  const keyLocation = await findField('voterKey', page);
  if (keyLocation) {
    const { y } = toBoxOffset(page.origin, getStartPoint(keyLocation.line));
    page.origin = { ...page.origin, ...toPhotoPoint(page.origin, { x: 0, y }) };
  }
  const codeLocation = await findField('populationCode', page);

  const front: Front = { nameLines: [], ...previous };
  async function improveField(field: PrintedField, location?: FieldLocation): Promise<void> {
    if (!location || scoreField(field, front) >= GOAL_SCORE) return;
    const getScore = (value?: Distribution[]): number =>
      scoreField(field, { ...front, [field]: value });
    const value = await readWithRetries(
      async (style) => location.parse(await readLine(location.line, style)),
      getScore,
      GOAL_SCORE,
    );
    if (value && getScore(value) >= getScore(front[field])) front[field] = value;
  }

  await improveField('populationCode', codeLocation);
  await improveField('voterKey', keyLocation);
  if (!hasCodes(front)) return undefined;
  for (const field of ['validity', 'birthDate', 'sex'] as const) {
    if (!front[field]) await improveField(field, await findField(field, page));
  }

  const nameBoxes = await findNameLines(page, getText(front.voterKey ?? []));
  const nameLines = await Promise.all(nameBoxes.map((box) => readNameLine(photo, box, readLine)));
  if (scoreName(nameLines) > scoreName(front.nameLines)) front.nameLines = nameLines;
  return front;
}
