import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtDifference } from './split-at-difference';

test.each([
  ['90012', '90112', ['90', '0', '12']],
  ['900', '9000', ['900', '', '']],
  ['9000', '900', ['900', '0', '']],
  ['𠮷田', '𠮟田', ['', '𠮷', '田']],
])('%s against %s isolates the characters that differ', (text, other, expected) => {
  expect(splitAtDifference(text, other)).toEqual(expected);
});

test('the three parts always spell the text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '𠮷') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, other) => {
      expect(splitAtDifference(text, other).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
