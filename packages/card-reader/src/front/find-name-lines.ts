import { getAspectRatio, getStartPoint, toBoxOffset, type Box } from '../image/box';
import { getRowPitch, listColumns } from '../locate/columns';
import { getKeyLetters, restoreTildes } from '../name/key-letters';
import { sortBy } from '../statistics';
import { getLineText, type Glyph } from '../text/glyph';
import type { Page } from './find-fields';
import { startsWithLabel, type Label } from './labels';

const MAX_LABEL_ASPECT_RATIO = 14;
const MAX_NAME_LINE_COUNT = 3;
const MAX_CANDIDATE_COUNT = 5;
// The rest of a line may be another field in the same row.
const CHECKED_PREFIX_LENGTH = 10;
const MAX_INDENT_IN_CAP_HEIGHTS = 2;
// Leaves room for the empty line of a person who has one surname.
const MAX_PITCH_IN_CAP_HEIGHTS = 4.6;
const LABELS_AFTER_NAME: Label[] = ['address', 'voterKey', 'populationCode', 'birthDate'];

/** The lines above the voter key, starting with those that head the longest columns. */
function listUpperLines({ lines, origin }: Page): Box[] {
  const columns = listColumns(lines).filter(([top]) => getRowPitch(origin, top) < 0);
  return sortBy(columns, ({ length }) => -length).map(([top]) => top);
}

export async function findNameLabel(page: Page, maxLineCount: number): Promise<Box | undefined> {
  const lines = listUpperLines(page).filter(
    (line) => getAspectRatio(line) < MAX_LABEL_ASPECT_RATIO,
  );
  for (const line of lines.slice(0, maxLineCount)) {
    if (startsWithLabel(await page.readLine(line), 'name')) return line;
  }
  return undefined;
}

function isNameText(glyphs: readonly Glyph[]): boolean {
  const prefix = glyphs.slice(0, CHECKED_PREFIX_LENGTH);
  const text = getLineText(prefix);
  const isLabel = LABELS_AFTER_NAME.some((label) => startsWithLabel(prefix, label));
  return /[A-Z]/.test(text) && !/\d{3}/.test(text) && !isLabel;
}

/** The lines that pass under the start of `top`. A speck can make a line start further left. */
function listLinesUnder(top: Box, { lines }: Page): Box[] {
  const linesUnder = lines.filter((line) => {
    const { x, y } = toBoxOffset(top, getStartPoint(line));
    const indent = x + top.width / 2;
    return (
      y > line.height / 2 &&
      indent < MAX_INDENT_IN_CAP_HEIGHTS * line.height &&
      indent + line.width > line.height
    );
  });
  return sortBy(linesUnder, (line) => getRowPitch(top, line));
}

async function takeNameLines(lines: readonly Box[], { readLine }: Page): Promise<Box[]> {
  const nameLines: Box[] = [];
  for (const line of lines.slice(0, MAX_NAME_LINE_COUNT)) {
    const pitch = getRowPitch(nameLines.at(-1) ?? line, line);
    if (pitch > MAX_PITCH_IN_CAP_HEIGHTS * line.height || !isNameText(await readLine(line))) break;
    nameLines.push(line);
  }
  return nameLines;
}

/** Finds the name under its label or, if that is illegible, by the first letters of `voterKey`. */
export async function findNameLines(page: Page, voterKey: string): Promise<Box[]> {
  const label = await findNameLabel(page, MAX_CANDIDATE_COUNT);
  const labeledLines = label ? await takeNameLines(listLinesUnder(label, page), page) : [];
  if (labeledLines.length > 0) return labeledLines;

  for (const line of listUpperLines(page).slice(0, MAX_CANDIDATE_COUNT)) {
    const surname = getLineText(await page.readLine(line));
    if (voterKey.startsWith(getKeyLetters(restoreTildes(surname, voterKey)))) {
      return takeNameLines([line, ...listLinesUnder(line, page)], page);
    }
  }
  return [];
}
