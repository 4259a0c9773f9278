import { maxBy, sum } from '../statistics';
import { FILLER, getCharacter, LETTERS, type Distribution } from '../text/glyph';
import type { NameLetter } from './read-name-line';

const GAP_COST = 4;
const WORD_SPLIT_COST = 1;
const MIN_PROBABILITY = 0.005;

/** One step of an alignment. An absent index means that the source has nothing there. */
interface AlignedPair {
  printedIndex?: number;
  mrzIndex?: number;
}

interface Alignment {
  cost: number;
  pair?: AlignedPair;
  rest?: Alignment;
}

/** The model often reads the filler as K. */
export function getFillerProbability(distribution: Distribution): number {
  return (distribution[FILLER] ?? 0) + (distribution.K ?? 0) / 2;
}

function toCost(probability: number): number {
  return -Math.log(Math.max(probability, MIN_PROBABILITY));
}

function getMatchCost(printed: Distribution, mrz: Distribution): number {
  return toCost(sum(Object.entries(printed).map(([letter, share]) => share * (mrz[letter] ?? 0))));
}

/** Aligns the printed name with line 3 of the machine-readable zone, by least edit cost. */
export function alignName(
  printed: readonly NameLetter[],
  mrz: readonly Distribution[],
): AlignedPair[] {
  const cache = new Map<number, Alignment>();

  function alignFrom(printedIndex: number, mrzIndex: number): Alignment {
    const key = printedIndex * (mrz.length + 1) + mrzIndex;
    const cached = cache.get(key);
    if (cached) return cached;

    const printedLetter = printed[printedIndex];
    const mrzLetter = mrz[mrzIndex];
    const options: Alignment[] = [];
    const addOption = (cost: number, pair: AlignedPair, rest: Alignment): void => {
      options.push({ cost: cost + rest.cost, pair, rest });
    };
    if (printedLetter && mrzLetter) {
      const cost = getMatchCost(printedLetter.distribution, mrzLetter);
      addOption(cost, { printedIndex, mrzIndex }, alignFrom(printedIndex + 1, mrzIndex + 1));
    }
    if (mrzLetter) {
      const cost = Math.min(toCost(getFillerProbability(mrzLetter)), GAP_COST);
      const splitCost = printedLetter?.startsWord.value === false ? WORD_SPLIT_COST : 0;
      addOption(cost + splitCost, { mrzIndex }, alignFrom(printedIndex, mrzIndex + 1));
    }
    if (printedLetter) {
      // The zone has no punctuation, and cuts a long name short.
      const isFree = !mrzLetter || !LETTERS.includes(getCharacter(printedLetter.distribution));
      addOption(isFree ? 0 : GAP_COST, { printedIndex }, alignFrom(printedIndex + 1, mrzIndex));
    }
    const best = maxBy(options, ({ cost }) => -cost) ?? { cost: 0 };
    cache.set(key, best);
    return best;
  }

  const pairs: AlignedPair[] = [];
  for (let step = alignFrom(0, 0); step.pair && step.rest; step = step.rest) pairs.push(step.pair);
  return pairs;
}
