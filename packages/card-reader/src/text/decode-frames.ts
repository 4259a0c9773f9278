import { DIGITS, FILLER, LETTERS, type Glyph } from './glyph';

const ALPHABET = `${LETTERS}${DIGITS}${FILLER}/-'.`;
const VARIANTS: Readonly<Record<string, string>> = {
  '〈': FILLER,
  '《': FILLER,
  '≤': FILLER,
  '’': "'",
  '‘': "'",
  '`': "'",
  '—': '-',
  一: '-',
};
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const MIN_PROBABILITY = 0.0005;
const MIN_GLYPH_PROBABILITY = 0.4;

interface ModelClass {
  index: number;
  character: string;
}

/** The classes of the recognition model that stand for a character that a card can print. */
export interface Vocabulary {
  classCount: number;
  classes: ModelClass[];
}

interface Frame {
  character: string;
  /** That the frame holds any character of the alphabet. */
  glyphProbability: number;
  distribution: Record<string, number>;
}

export function createVocabulary(dictionary: readonly string[]): Vocabulary {
  const classes = dictionary.flatMap((entry, entryIndex) => {
    const decomposed = (VARIANTS[entry] ?? entry).normalize('NFKD');
    const character = decomposed.replace(COMBINING_MARKS, '').toUpperCase();
    if (character.length !== 1 || !ALPHABET.includes(character)) return [];
    return [{ index: entryIndex + 1, character }];
  });
  // Class 0 is the blank, and the last class is the space.
  return { classCount: dictionary.length + 2, classes };
}

function foldFrame(row: Float32Array, { classes }: Vocabulary): Frame {
  const inkProbability = Math.max(1 - (row[0] ?? 0) - (row.at(-1) ?? 0), MIN_PROBABILITY);
  const frame: Frame = { character: '', glyphProbability: 0, distribution: {} };
  const { distribution } = frame;
  for (const { index, character } of classes) {
    const probability = row[index] ?? 0;
    if (probability < MIN_PROBABILITY) continue;
    const total = (distribution[character] ?? 0) + probability / inkProbability;
    distribution[character] = total;
    frame.glyphProbability += probability;
    if (total > (distribution[frame.character] ?? 0)) frame.character = character;
  }
  return frame;
}

/** Greedy CTC decoding that keeps each glyph's alternatives. The frames span `lineWidth` pixels. */
export function decodeFrames(
  probabilities: Float32Array,
  vocabulary: Vocabulary,
  lineWidth: number,
): Glyph[] {
  const { classCount } = vocabulary;
  const frameCount = probabilities.length / classCount;
  const runs: { peak: Frame; start: number; end: number; spaceProbability: number }[] = [];
  let spaceProbability = 0;

  for (let index = 0; index < frameCount; index++) {
    const row = probabilities.subarray(index * classCount, (index + 1) * classCount);
    const frame = foldFrame(row, vocabulary);
    const run = runs.at(-1);
    if (frame.glyphProbability < MIN_GLYPH_PROBABILITY) {
      spaceProbability = Math.max(spaceProbability, row.at(-1) ?? 0);
    } else if (run?.end === index && run.peak.character === frame.character) {
      run.end++;
      if (frame.glyphProbability > run.peak.glyphProbability) run.peak = frame;
    } else {
      runs.push({ peak: frame, start: index, end: index + 1, spaceProbability });
      spaceProbability = 0;
    }
  }

  return runs.map((run) => ({
    distribution: run.peak.distribution,
    x: ((run.start + run.end) / 2 / frameCount - 0.5) * lineWidth,
    spaceProbability: run.spaceProbability,
  }));
}
