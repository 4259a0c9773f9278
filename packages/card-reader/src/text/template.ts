import { maxBy, sum } from '../statistics';
import { DIGITS, LETTERS, type Distribution, type Glyph } from './glyph';

/** The characters that each position of a value allows. */
export type Template = readonly string[];

export interface TemplateMatch {
  /** Glyph indices; `end` is exclusive. */
  start: number;
  end: number;
  distributions: Distribution[];
  /** The expected number of positions that hold a character that the template does not allow. */
  errorCount: number;
}

/** What a character probably was, where the template does not allow it. */
const LOOKALIKES: Readonly<Record<string, Distribution>> = {
  O: { 0: 1 },
  Q: { 0: 0.8 },
  D: { 0: 0.8 },
  I: { 1: 1, '/': 0.6 },
  L: { 1: 0.7 },
  Z: { 2: 0.8 },
  S: { 5: 0.8 },
  G: { 6: 0.7 },
  B: { 8: 0.8 },
  K: { '<': 1 },
  0: { O: 0.9, D: 0.05, Q: 0.05 },
  1: { I: 0.9, '/': 0.6 },
  2: { Z: 0.8 },
  5: { S: 0.8 },
  6: { G: 0.8 },
  7: { '/': 0.5 },
  8: { B: 0.8 },
};

const MASK_CLASSES: Readonly<Record<string, string>> = {
  A: LETTERS,
  9: DIGITS,
  '*': LETTERS + DIGITS,
};

/** In `mask`, A is a letter, 9 is a digit, * is either, and anything else is itself. */
export function createTemplate(mask: string): string[] {
  return Array.from(mask, (symbol) => MASK_CLASSES[symbol] ?? symbol);
}

export function restrictDistribution(distribution: Distribution, allowed: string): Distribution {
  const restricted: Record<string, number> = {};
  for (const [character, probability] of Object.entries(distribution)) {
    const targets = allowed.includes(character) ? { [character]: 1 } : LOOKALIKES[character];
    for (const [target, share] of Object.entries(targets ?? {})) {
      if (!allowed.includes(target)) continue;
      restricted[target] = (restricted[target] ?? 0) + probability * share;
    }
  }
  return restricted;
}

/** Finds the consecutive glyphs that fit `template` best, if they fit within `maxErrorCount`. */
export function matchTemplate(
  glyphs: readonly Glyph[],
  template: Template,
  maxErrorCount: number,
): TemplateMatch | undefined {
  const matches: TemplateMatch[] = [];
  for (let start = 0; start + template.length <= glyphs.length; start++) {
    const end = start + template.length;
    const distributions: Distribution[] = [];
    let errorCount = 0;
    for (let index = start; index < end && errorCount <= maxErrorCount; index++) {
      const allowed = template[index - start] ?? '';
      const distribution = restrictDistribution(glyphs[index]?.distribution ?? {}, allowed);
      errorCount += Math.max(0, 1 - sum(Object.values(distribution)));
      distributions.push(distribution);
    }
    if (errorCount <= maxErrorCount) matches.push({ start, end, distributions, errorCount });
  }
  return maxBy(matches, (match) => -match.errorCount);
}
