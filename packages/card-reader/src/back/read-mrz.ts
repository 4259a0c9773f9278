import { orientBox, type Box } from '../image/box';
import { sum } from '../statistics';
import { FILLER, getCharacter, getMinConfidence } from '../text/glyph';
import { readWithRetries, type CropStyle, type ReadLine } from '../text/line-reader';
import type { MrzBlock } from './mrz-blocks';
import { parseMrz, type Mrz } from './parse-mrz';

const MAX_BLOCK_COUNT = 2;
const GOAL_NAME_CONFIDENCE = 0.5;
/** The score of a zone whose four check digits are right. */
export const COMPLETE_MRZ_SCORE = 4;

export function scoreMrz({ cic, ocr, birthDate, expiryDate }: Mrz): number {
  return sum(
    [cic, ocr, birthDate, expiryDate].map((number) =>
      number?.isVerified ? 1 : getMinConfidence(number?.digits) / 2,
    ),
  );
}

function turnBlock([top, middle, bottom]: MrzBlock): MrzBlock {
  const angle = middle.angle + Math.PI;
  return [orientBox(bottom, angle), orientBox(middle, angle), orientBox(top, angle)];
}

async function readRows(rows: readonly Box[], readLine: ReadLine, style?: CropStyle): Promise<Mrz> {
  return parseMrz(await Promise.all(rows.map((row) => readLine(row, style))));
}

async function readBlock(block: MrzBlock, readLine: ReadLine): Promise<Mrz> {
  const numbers = await readWithRetries(
    (style) => readRows(block.slice(0, 2), readLine, style),
    scoreMrz,
    COMPLETE_MRZ_SCORE,
  );
  const name = await readWithRetries(
    async (style) => parseMrz([[], [], await readLine(block[2], style)]).name,
    (characters) =>
      getMinConfidence(characters.filter((character) => getCharacter(character) !== FILLER)),
    GOAL_NAME_CONFIDENCE,
  );
  return { ...numbers, name };
}

/** Reads the first of `blocks` that is a machine-readable zone, whichever way up it is. */
export async function readMrz(
  blocks: readonly MrzBlock[],
  readLine: ReadLine,
): Promise<Mrz | undefined> {
  for (const block of blocks.slice(0, MAX_BLOCK_COUNT)) {
    const orientations = [block, turnBlock(block)];
    // The first row nearly always settles the orientation, so the second is read only after it.
    for (const rowCount of [1, 2]) {
      for (const rows of orientations) {
        const { cic, ocr, birthDate } = await readRows(rows.slice(0, rowCount), readLine);
        if (birthDate ?? (cic && (cic.isVerified || ocr))) return readBlock(rows, readLine);
      }
    }
  }
  return undefined;
}
