import type { Estimate } from '../fields/estimate';
import { CAP_HEIGHT, CAP_TOP, measureInk, type InkStrip } from './ink-strip';
import type { LetterSpan } from './segment-letters';

// The rows that accents, tildes and diereses cross, and the rows among which they end.
const MARK_ROWS = [CAP_TOP - 5, CAP_TOP - 6, CAP_TOP - 7];
const UPPER_ROWS = [CAP_TOP - 9, CAP_TOP - 10, CAP_TOP - 11, CAP_TOP - 12];
// Darkness relative to the strokes of the letters.
const MAX_SURE_BLANK_INK = 0.3;
const MAX_BACKGROUND_INK = 0.36;
const MARK_INK = 0.5;
const MIN_SURE_MARK_INK = 0.6;
const MIN_STROKE_INK = 0.3;
// Below this cap height in photo pixels, a mark can vanish altogether.
const MIN_CAP_HEIGHT = 11;

/** The darkest ink within `span` in rows `y` and `y + 1`. */
function measurePeakInk(strip: InkStrip, { left, right }: LetterSpan, y: number): number {
  let peak = 0;
  for (let x = left; x < right; x++) {
    peak = Math.max(peak, measureInk(strip, x - 1, x + 2, y, y + 2));
  }
  return peak;
}

/**
 * Whether a letter has a diacritical mark, which the recognition model never reports. A mark is
 * printed as dark as its letter and ends just above it; a background pattern is paler or goes on.
 */
export function detectMark(strip: InkStrip, letter: LetterSpan): Estimate<boolean> {
  const center = Math.round((letter.left + letter.right) / 2);
  const neighborhood = { left: center - CAP_HEIGHT / 2, right: center + CAP_HEIGHT / 2 };
  const strokeInk = measurePeakInk(strip, neighborhood, CAP_TOP + CAP_HEIGHT / 4);
  if (strokeInk < MIN_STROKE_INK) return { value: false, isSure: false };

  // An acute accent leans to the right.
  const markSpan = { left: center - CAP_HEIGHT / 6, right: center + CAP_HEIGHT / 4 };
  const measureRow = (y: number): number => measurePeakInk(strip, markSpan, y) / strokeInk;
  const markInk = Math.max(...MARK_ROWS.map(measureRow));
  const isIsolated = Math.min(...UPPER_ROWS.map(measureRow)) < MAX_BACKGROUND_INK;
  const isClear = markInk < MAX_SURE_BLANK_INK || (markInk > MIN_SURE_MARK_INK && isIsolated);
  return {
    value: markInk > MARK_INK,
    isSure: isClear && strip.scale * CAP_HEIGHT >= MIN_CAP_HEIGHT,
  };
}
