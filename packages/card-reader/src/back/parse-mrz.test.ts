import { compactDate } from '@voter/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateMrzLines } from '../../../../dev/samples/codes';
import { generatePerson } from '../../../../dev/samples/person';
import { createRandom } from '../../../../dev/samples/random';
import { arbitraryGlyphs, toGlyphs } from '../../../../test/support/glyphs';
import { getText } from '../text/glyph';
import { parseMrz } from './parse-mrz';

fc.configureGlobal({ seed: 1 });

const arbitraryZone = fc
  .record({
    seed: fc.nat(),
    cic: fc.stringMatching(/^\d{9}$/),
    ocr: fc.stringMatching(/^\d{13}$/),
    sex: fc.constantFrom('H', 'M', 'X', '<'),
    validityYear: fc.integer({ min: 2020, max: 2050 }),
  })
  .map(({ seed, ...values }) => {
    const { name, card } = generatePerson(seed);
    const data = { ...name, ...card, ...values };
    return { ...data, lines: generateMrzLines(createRandom(seed, 'mrz'), data) };
  });

function parseLines(lines) {
  return parseMrz(lines.map(toGlyphs));
}

function listVerifiedNumbers({ cic, ocr, birthDate, expiryDate }) {
  return [cic, ocr, birthDate, expiryDate]
    .filter((number) => number?.isVerified)
    .map((number) => getText(number.digits));
}

function listNumbers({ cic, ocr, birthDate, validityYear }) {
  return [cic, ocr, compactDate(birthDate), compactDate(`${validityYear}-12-31`)];
}

test('no input makes the parser throw', () => {
  fc.assert(
    fc.property(fc.array(arbitraryGlyphs, { maxLength: 4 }), (lines) => {
      expect(() => parseMrz(lines)).not.toThrow();
    }),
  );
});

test.each([
  ['as printed', (line) => line],
  ['with O for 0 and I for 1', (line) => line.replaceAll('0', 'O').replaceAll('1', 'I')],
  ['with K for the filler', (line) => line.replaceAll('<', 'K')],
  ['with one of two adjacent fillers dropped', (line) => line.replaceAll('<<', '< ')],
  ['with a stray glyph at each end', (line) => `.${line}-`],
])('the numbers of a zone are read back and verified %s', (_, distortLine) => {
  fc.assert(
    fc.property(arbitraryZone, (zone) => {
      expect(listVerifiedNumbers(parseLines(zone.lines.map(distortLine)))).toEqual(
        listNumbers(zone),
      );
    }),
  );
});

test('the sex and the name of a zone are read back', () => {
  fc.assert(
    fc.property(arbitraryZone, ({ lines, sex }) => {
      const mrz = parseLines(lines);
      expect([getText([mrz.sex]), getText(mrz.name)]).toEqual([sex, lines[2]]);
    }),
  );
});

test('one misread or missing digit never gives a wrong verified number', () => {
  const replacements = fc.constantFrom(...'0123456789 ');
  fc.assert(
    fc.property(arbitraryZone, fc.nat(1), fc.nat(29), replacements, (zone, row, column, digit) => {
      const line = zone.lines[row];
      const lines = zone.lines.with(row, line.slice(0, column) + digit + line.slice(column + 1));
      const verified = listVerifiedNumbers(parseLines(lines));
      expect(listNumbers(zone)).toEqual(expect.arrayContaining(verified));
    }),
    { numRuns: 1000 },
  );
});

test('a number with a wrong check digit is kept, unverified', () => {
  const { cic } = parseLines(['IDMEX9876543210<<0042000000017']);

  expect([getText(cic.digits), cic.isVerified]).toEqual(['987654321', false]);
});
