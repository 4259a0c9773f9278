import fc from 'fast-check';

/** What the recognizer gives for a perfectly legible line. A space is a gap without a glyph. */
export function toGlyphs(text: string) {
  return Array.from(text, (character, index) => ({
    distribution: { [character]: 1 },
    x: index * 20,
    spaceProbability: 0,
  })).filter((_, index) => text[index] !== ' ');
}

export function toDistributions(text: string) {
  return toGlyphs(text).map((glyph) => glyph.distribution);
}

/** A printed name line in which each space and each diacritical mark is plain to see. */
export function toNameLetters(text: string) {
  return text.split(' ').flatMap((word) =>
    Array.from(word, (letter, index) => ({
      distribution: { [letter.normalize('NFD').charAt(0)]: 1 },
      startsWord: { value: index === 0, isSure: true },
      hasMark: { value: letter.normalize('NFD').length > 1, isSure: true },
    })),
  );
}

const probability = fc.double({ min: 0, max: 1, noNaN: true });

/** Lines of any characters, at any confidence and spacing. */
export const arbitraryGlyphs = fc
  .array(
    fc.record({
      distribution: fc.dictionary(fc.constantFrom(..."0123456789AEHIKMNOX<-/'."), probability, {
        maxKeys: 4,
      }),
      x: fc.integer({ min: -1000, max: 1000 }),
      spaceProbability: probability,
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((glyphs) => glyphs.sort((first, second) => first.x - second.x));
