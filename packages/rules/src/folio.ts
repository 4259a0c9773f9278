import { tidyCode } from './fields/text';

// Omits every character that resembles another in print or handwriting: 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B, G, U/V.
const FOLIO_ALPHABET = '34679ACDEFHJKMNPRTWXY';
const FOLIO_LENGTH = 9;

/** `getRandomIndex(length)` must return a uniformly random integer in [0, length). */
export function createFolio(getRandomIndex: (length: number) => number): string {
  const characters = Array.from({ length: FOLIO_LENGTH }, () =>
    FOLIO_ALPHABET.charAt(getRandomIndex(FOLIO_ALPHABET.length)),
  );
  return tidyFolio(characters.join(''));
}

/** Gives the canonical spelling, in groups of three: `k7m 4xa9cd` becomes `K7M-4XA-9CD`. */
export function tidyFolio(text: string): string {
  return tidyCode(text).replace(/(.{3})(?=.)/g, '$1-');
}
