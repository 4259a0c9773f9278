import { applyEvidence, SURE_CONFIDENCE, type Estimate } from '../fields/estimate';
import { getCharacter, getConfidence, getText, type Distribution } from '../text/glyph';
import { alignName, getFillerProbability } from './align-name';
import { applyMarks, type WordLetter } from './apply-marks';
import type { NameLetter } from './read-name-line';

// Below this confidence a letter is a guess, and the name is left out.
const MIN_CONFIDENCE = 0.25;
const MAX_SPECK_CONFIDENCE = 0.5;
const MAX_SPECK_COUNT = 1;
const MIN_AGREEING_PROBABILITY = 0.02;
const MIN_FILLER_PROBABILITY = 0.1;
// With more disputed letters than this, the lines taken from the front are not the name.
const MAX_DISPUTED_SHARE = 0.4;
// Three fillers or more, some perhaps misread, with no word after them.
const PADDING = /<[<K]<[<K]*$|<<<(?!.*[A-Z]{3})/;
const PUNCTUATION = /[-'.]/;

interface MergedLetter extends WordLetter {
  startsWord: Estimate<boolean>;
  confidence: number;
  /** Whether the front and the machine-readable zone differ here. */
  isDisputed: boolean;
}

/** The name in the machine-readable zone, which ends in padding unless it was cut short. */
interface MrzName {
  characters: readonly Distribution[];
  isWhole: boolean;
}

function removePadding(line: readonly Distribution[]): MrzName {
  const text = getText(line);
  // Two final fillers are padding only after the pair that introduces the given names.
  const hasShortPadding = /<<[A-Z].*(?<!<)<<$/.test(text);
  const paddingIndex = PADDING.exec(text)?.index ?? (hasShortPadding ? text.length - 2 : -1);
  const isWhole = paddingIndex > 0;
  return { characters: isWhole ? line.slice(0, paddingIndex) : line, isWhole };
}

function mergeCharacter(printed: Distribution, mrz: Distribution): Distribution {
  const [stronger, weaker] =
    getConfidence(printed) > getConfidence(mrz) ? [printed, mrz] : [mrz, printed];
  return applyEvidence(stronger, weaker);
}

function mergeLetters(printed: readonly NameLetter[], mrz: MrzName): MergedLetter[] {
  const letters: MergedLetter[] = [];
  let followsFiller = false;
  let followsUnseenLetter = false;
  let remainingMrzCount = mrz.characters.length;

  for (const { printedIndex = -1, mrzIndex = -1 } of alignName(printed, mrz.characters)) {
    const letter = printed[printedIndex];
    const mrzCharacter = mrz.characters[mrzIndex];
    const isCovered = remainingMrzCount > 0 || mrz.isWhole;
    if (mrzCharacter) remainingMrzCount--;
    if (!letter && getFillerProbability(mrzCharacter ?? {}) > MIN_FILLER_PROBABILITY) {
      followsFiller = true;
      continue;
    }

    const sources = [letter?.distribution ?? {}, mrzCharacter ?? {}] as const;
    const merged = mergeCharacter(...sources);
    const character = getCharacter(merged);
    const isNearPunctuation = PUNCTUATION.test(`${letters.at(-1)?.character ?? ''}${character}`);
    const seenSpace = letter?.startsWord ?? { value: false, isSure: false };
    const isSpaceSeen = seenSpace.value && seenSpace.isSure && !followsUnseenLetter;
    letters.push({
      character,
      confidence: getConfidence(merged),
      hasMark: letter?.hasMark ?? { value: false, isSure: false },
      startsWord:
        isCovered && !isNearPunctuation
          ? {
              value: followsFiller || isSpaceSeen,
              isSure: !followsFiller || seenSpace.value || !seenSpace.isSure,
            }
          : seenSpace,
      isDisputed:
        isCovered &&
        !PUNCTUATION.test(character) &&
        sources.some((source) => (source[character] ?? 0) < MIN_AGREEING_PROBABILITY),
    });
    followsFiller = false;
    followsUnseenLetter = !letter;
  }
  return letters;
}

function countDisputed(letters: readonly MergedLetter[]): number {
  return letters.filter(({ isDisputed }) => isDisputed).length;
}

/** Drops a third line, or all lines, where the zone shows that they are not the name. */
function mergeLines(lines: readonly NameLetter[][], mrz: MrzName): MergedLetter[] {
  const letters = mergeLetters(lines.flat(), mrz);
  if (!mrz.isWhole) return lines.length > 1 ? letters : [];

  const shortened = mergeLetters(lines.slice(0, 2).flat(), mrz);
  const best = countDisputed(shortened) < countDisputed(letters) ? shortened : letters;
  const isUnrelated = countDisputed(best) > MAX_DISPUTED_SHARE * best.length;
  return isUnrelated ? mergeLetters([], mrz) : best;
}

/** Combines the printed name, which has the marks, with line 3 of the machine-readable zone. */
export function resolveName(
  printedLines: readonly NameLetter[][] = [],
  mrzLine: readonly Distribution[] = [],
): Estimate | undefined {
  const letters = mergeLines(printedLines, removePadding(mrzLine));
  // A faint glyph that the other side lacks is a speck rather than a letter.
  const kept = letters.filter(
    ({ isDisputed, confidence }) => !isDisputed || confidence > MAX_SPECK_CONFIDENCE,
  );
  if (kept.length === 0 || letters.length - kept.length > MAX_SPECK_COUNT) return undefined;
  if (kept.some(({ confidence }) => confidence < MIN_CONFIDENCE)) return undefined;

  const words: MergedLetter[][] = [];
  for (const letter of kept) {
    if (letter.startsWord.value || words.length === 0) words.push([]);
    words.at(-1)?.push(letter);
  }
  const spellings = words.map(applyMarks);
  const areLettersSure = letters.every(
    ({ confidence, isDisputed, startsWord }) =>
      confidence >= SURE_CONFIDENCE && !isDisputed && startsWord.isSure,
  );
  return {
    value: spellings.map(({ value }) => value).join(' '),
    isSure: areLettersSure && spellings.every(({ isSure }) => isSure),
  };
}
