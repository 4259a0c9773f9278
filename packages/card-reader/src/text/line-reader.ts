import { padBox, type Box } from '../image/box';
import { flattenLighting } from '../image/lighting';
import type { Photo } from '../image/photo';
import { fitsOnCard } from '../locate/columns';
import { toModelInput, type ModelRunner } from '../model-runner';
import { clamp } from '../statistics';
import { createVocabulary, decodeFrames, type Vocabulary } from './decode-frames';
import { getLineText, type Glyph } from './glyph';

const INPUT_HEIGHT = 48;
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 160;
// Bounds the time spent on a photo that is full of other text.
const MAX_LINE_COUNT = 100;
const LIGHTING_RADIUS = 10;
const SIDE_MARGIN_IN_CAP_HEIGHTS = 0.6;

/** How a line is presented to the model. */
export interface CropStyle {
  /** Input pixels along the line for each cap height. Recognition time is proportional to it. */
  resolution: number;
  /** Above and below the capitals, in cap heights. */
  margin: number;
}

const QUICK_CROP: CropStyle = { resolution: 17, margin: 0.35 };
const RETRY_CROPS: CropStyle[] = [
  { resolution: 28, margin: 0.25 },
  { resolution: 23, margin: 0.45 },
];

/** Recognizes the text in a box that fits its capitals. Results are cached by box identity. */
export type ReadLine = (line: Box, style?: CropStyle) => Promise<Glyph[]>;

export interface RecognizedLine {
  box: Box;
  text: string;
}

interface LineReader {
  readLine: ReadLine;
  /** Everything that `readLine` has recognized so far. */
  recognizedLines: readonly RecognizedLine[];
}

const vocabularies = new WeakMap<ModelRunner, Vocabulary>();

export function createLineReader(photo: Photo, models: ModelRunner): LineReader {
  const vocabulary = vocabularies.get(models) ?? createVocabulary(models.dictionary);
  vocabularies.set(models, vocabulary);
  const cache = new Map<Box, Map<CropStyle, Glyph[]>>();
  const recognizedLines: RecognizedLine[] = [];

  async function recognizeLine(line: Box, { resolution, margin }: CropStyle): Promise<Glyph[]> {
    if (!fitsOnCard(line) || recognizedLines.length >= MAX_LINE_COUNT) return [];
    const box = padBox(line, SIDE_MARGIN_IN_CAP_HEIGHTS * line.height, margin * line.height);
    const frameCount = Math.round(((box.width / line.height) * resolution) / FRAME_WIDTH);
    const width = FRAME_WIDTH * clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT);
    const input = flattenLighting(photo.cropBox(box, width, INPUT_HEIGHT), LIGHTING_RADIUS);
    const probabilities = await models.recognizeText(toModelInput(input));
    const glyphs = decodeFrames(probabilities, vocabulary, box.width);
    recognizedLines.push({ box: line, text: getLineText(glyphs) });
    return glyphs;
  }

  const readLine: ReadLine = async (line, style = QUICK_CROP) => {
    const glyphsByStyle = cache.get(line) ?? new Map<CropStyle, Glyph[]>();
    const glyphs = glyphsByStyle.get(style) ?? (await recognizeLine(line, style));
    cache.set(line, glyphsByStyle.set(style, glyphs));
    return glyphs;
  };
  return { readLine, recognizedLines };
}

/** Calls `read` with ever costlier crops until a result scores `goalScore`, and keeps the best. */
export async function readWithRetries<Result>(
  read: (style: CropStyle) => Promise<Result>,
  getScore: (result: Result) => number,
  goalScore: number,
): Promise<Result> {
  let best = await read(QUICK_CROP);
  for (const style of RETRY_CROPS) {
    if (getScore(best) >= goalScore) break;
    const result = await read(style);
    if (getScore(result) > getScore(best)) best = result;
  }
  return best;
}
