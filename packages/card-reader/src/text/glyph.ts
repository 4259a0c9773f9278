export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const DIGITS = '0123456789';
export const FILLER = '<';
/** Stands in a text for a position about which nothing is known. */
const UNKNOWN = '?';

/** The probability of each character at one position. Missing mass means "none of these". */
export type Distribution = Readonly<Record<string, number>>;

/** One recognized character of a text line. */
export interface Glyph {
  /** Over upper-case characters without diacritical marks. */
  distribution: Distribution;
  /** Distance along the line from its center, in photo pixels. */
  x: number;
  /** That a space precedes this glyph. The model omits many spaces. */
  spaceProbability: number;
}

export function getConfidence(distribution: Distribution): number {
  return Math.max(0, ...Object.values(distribution));
}

export function getCharacter(distribution: Distribution): string {
  const confidence = getConfidence(distribution);
  return Object.keys(distribution).find((key) => distribution[key] === confidence) ?? UNKNOWN;
}

export function getText(distributions: readonly Distribution[]): string {
  return distributions.map(getCharacter).join('');
}

export function getLineText(glyphs: readonly Glyph[]): string {
  return getText(glyphs.map(({ distribution }) => distribution));
}

/** The confidence of the weakest position, or 0 if nothing was read. */
export function getMinConfidence(distributions: readonly Distribution[] = []): number {
  return distributions.length > 0 ? Math.min(...distributions.map(getConfidence)) : 0;
}

/** Keeps a glyph from being trusted unless something else on the card confirms it. */
export function discountGlyph(glyph: Glyph): Glyph {
  const halves = Object.entries(glyph.distribution).map(
    ([key, share]) => [key, share / 2] as const,
  );
  return { ...glyph, distribution: Object.fromEntries(halves) };
}
