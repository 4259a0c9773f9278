import { clamp, getQuantile, maxBy, sum } from '../statistics';
import { getCharacter, type Glyph } from '../text/glyph';
import { CAP_HEIGHT, CAP_TOP, measureInk, type InkStrip } from './ink-strip';

// Widths relative to an average capital, common to sans-serif typefaces.
const RELATIVE_WIDTHS: Readonly<Record<string, number>> = {
  ...{ "'": 0.25, '.': 0.25, I: 0.3, '-': 0.5, J: 0.65, L: 0.82, F: 0.85, E: 0.88 },
  ...{ A: 1.12, O: 1.12, Q: 1.12, M: 1.22, W: 1.55 },
};
const CUT_WEIGHT = 3;
// Relative to a typical stroke.
const MIN_COLUMN_INK = 0.6;
// Bounds on the width of an average letter, in strip pixels.
const MIN_AVERAGE_WIDTH = CAP_HEIGHT / 3;
const MAX_AVERAGE_WIDTH = CAP_HEIGHT * 1.2;
// In average letter widths.
const CUT_SEARCH_WIDTH = 1.6;
const MAX_WIDTH_ERROR = 0.42;
const WIDTH_TOLERANCE = 0.2;
const POSITION_TOLERANCE = 0.5;

/** The columns of a strip that one glyph inks; `right` is exclusive. */
export interface LetterSpan {
  left: number;
  right: number;
}

export interface LetterSegment extends LetterSpan {
  /** Whether it holds more than its glyph, which means that the model dropped a letter. */
  isTooWide: boolean;
}

interface Path {
  cut: number;
  cost: number;
  spans: LetterSpan[];
}

/** The darkest ink of each column within the capitals, where 1 is a typical stroke. */
function measureColumns(strip: InkStrip): number[] {
  const columns = Array.from({ length: strip.width }, (_, x) => {
    let darkest = 0;
    for (let y = CAP_TOP; y < CAP_TOP + CAP_HEIGHT; y += 2) {
      darkest = Math.max(darkest, measureInk(strip, x, x + 1, y, y + 2));
    }
    return darkest;
  });
  const stroke = getQuantile(columns, 0.8) || 1;
  return columns.map((ink) => ink / stroke);
}

function flagWideSpans(
  spans: readonly LetterSpan[],
  relativeWidths: readonly number[],
): LetterSegment[] {
  const normalizedWidths = spans.map(
    ({ left, right }, index) => (right - left) / (relativeWidths[index] ?? 1),
  );
  const averageWidth = getQuantile(normalizedWidths, 0.5);
  return spans.map((span, index) => ({
    ...span,
    isTooWide:
      (span.right - span.left) / averageWidth > (relativeWidths[index] ?? 1) + MAX_WIDTH_ERROR,
  }));
}

/**
 * Locates each glyph in the strip. The model places a glyph only to within half a letter, too
 * roughly to tell ÍA from IÁ, so dynamic programming chooses the cuts that cross the least ink
 * while leaving each letter near its position and its usual width.
 */
export function segmentLetters(strip: InkStrip, glyphs: readonly Glyph[]): LetterSegment[] {
  const columns = measureColumns(strip);
  const hasInk = (x: number): boolean => (columns[x] ?? 0) > MIN_COLUMN_INK;
  const centers = glyphs.map(({ x }) => x / strip.scale + strip.width / 2);
  const widths = glyphs.map((glyph) => RELATIVE_WIDTHS[getCharacter(glyph.distribution)] ?? 1);
  const start = (centers[0] ?? 0) - CAP_HEIGHT / 2;
  const end = (centers.at(-1) ?? 0) + CAP_HEIGHT / 2;
  const inkedCount = columns.filter((_, x) => x >= start && x <= end && hasInk(x)).length;
  const averageWidth = clamp(inkedCount / sum(widths), MIN_AVERAGE_WIDTH, MAX_AVERAGE_WIDTH);

  function listCuts(center: number): number[] {
    const length = Math.round(CUT_SEARCH_WIDTH * averageWidth);
    return Array.from({ length }, (_, offset) => Math.round(center - length / 2) + offset);
  }

  function trimSpan(from: number, to: number): LetterSpan {
    const span = { left: from, right: to };
    while (span.left < span.right && !hasInk(span.left)) span.left++;
    while (span.left < span.right && !hasInk(span.right - 1)) span.right--;
    return span;
  }

  const getCutCost = (cut: number): number => CUT_WEIGHT * (columns[cut] ?? 0);
  let paths = listCuts(start).map((cut): Path => ({ cut, cost: getCutCost(cut), spans: [] }));
  centers.forEach((center, index) => {
    const nextCenter = centers[index + 1];
    const previousPaths = paths;
    paths = listCuts(nextCenter === undefined ? end : (center + nextCenter) / 2).map((cut) => {
      let best = { cost: Infinity, previous: previousPaths[0], span: { left: cut, right: cut } };
      for (const previous of previousPaths) {
        if (previous.cut > cut || previous.cost > best.cost) continue;
        const span = trimSpan(previous.cut, cut);
        const widthError = (span.right - span.left) / averageWidth - (widths[index] ?? 1);
        const positionError = ((span.left + span.right) / 2 - center) / averageWidth;
        const cost =
          previous.cost +
          (widthError / WIDTH_TOLERANCE) ** 2 +
          (positionError / POSITION_TOLERANCE) ** 2;
        if (cost < best.cost) best = { cost, previous, span };
      }
      const spans = [...(best.previous?.spans ?? []), best.span];
      return { cut, cost: best.cost + getCutCost(cut), spans };
    });
  });
  return flagWideSpans(maxBy(paths, ({ cost }) => -cost)?.spans ?? [], widths);
}
