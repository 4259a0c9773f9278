import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generatePerson } from '../../../../dev/samples/person';
import { arbitraryGlyphs, toGlyphs } from '../../../../test/support/glyphs';
import { getText } from '../text/glyph';
import {
  parseFinalYear,
  parsePopulationCode,
  parsePrintedDate,
  parseSex,
  parseVoterKey,
  parseYearRange,
} from './parse-fields';

fc.configureGlobal({ seed: 1 });

const patternParsers = [parseVoterKey, parsePopulationCode, parsePrintedDate, parseYearRange];
const arbitraryPerson = fc.nat().map((seed) => generatePerson(seed));
const arbitraryYear = fc.integer({ min: 2020, max: 2060 });

function parseText(parse, text) {
  const value = parse(toGlyphs(text));
  return value && getText(value);
}

function swapLookalikes(text) {
  return text.replace(/[O0I1]/g, (character) => ({ O: '0', 0: 'O', I: '1', 1: 'I' })[character]);
}

test('no input makes a parser throw', () => {
  const parsers = fc.constantFrom(...patternParsers, parseFinalYear, parseSex);
  fc.assert(
    fc.property(parsers, arbitraryGlyphs, (parse, glyphs) => {
      expect(() => parse(glyphs)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});

test('a voter key is read back, alone or after its label', () => {
  const labels = fc.constantFrom('', 'CLAVE DE ELECTOR ', 'CLAVE DE ELECTOR / VOTER ID ');
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{6}\d{8}[HMX]\d{3}$/), labels, (voterKey, label) => {
      expect(parseText(parseVoterKey, label + voterKey)).toBe(voterKey);
    }),
  );
});

test('a CURP is read back from a row that it shares with another field', () => {
  fc.assert(
    fc.property(arbitraryPerson, ({ populationCode }) => {
      const row = `CURP ${populationCode} ANO DE REGISTRO 2008 02`;
      expect(parseText(parsePopulationCode, row)).toBe(populationCode);
    }),
  );
});

test('its position in a code decides between O and 0, and between I and 1', () => {
  fc.assert(
    fc.property(arbitraryPerson, ({ card: { voterKey }, populationCode }) => {
      expect(parseText(parseVoterKey, swapLookalikes(voterKey))).toBe(voterKey);
      expect(parseText(parsePopulationCode, swapLookalikes(populationCode))).toBe(populationCode);
    }),
  );
});

test('neither code is mistaken for the other', () => {
  fc.assert(
    fc.property(arbitraryPerson, ({ card, populationCode }) => {
      expect(parseText(parseVoterKey, `CURP ${populationCode}`)).toBeUndefined();
      expect(parseText(parsePopulationCode, `ELECTOR ${card.voterKey}`)).toBeUndefined();
    }),
    { numRuns: 1000 },
  );
});

test('a printed date is read back day first', () => {
  fc.assert(
    fc.property(arbitraryPerson, ({ card }) => {
      const [year, month, day] = card.birthDate.split('-');
      expect(parseText(parsePrintedDate, `${day}/${month}/${year}`)).toBe(year + month + day);
    }),
  );
});

test('a range of years gives its end', () => {
  fc.assert(
    fc.property(arbitraryYear, fc.constantFrom('-', ' - ', ' '), (year, separator) => {
      expect(parseText(parseYearRange, `${year - 10}${separator}${year}`)).toBe(String(year));
    }),
  );
});

test('a row with the years of issue and of expiry gives the latter', () => {
  expect(parseText(parseFinalYear, 'EMISION 2016 VIGENCIA 2026')).toBe('2026');
});

test.each([
  ['SEXO H', 'H'],
  ['SEXO / SEX M', 'M'],
  ['SEXO X', 'X'],
  ['GENERO NB', 'X'],
  ['GENERO / GENDER H', 'H'],
  ['M', 'M'],
  ['SEXO', undefined],
  ['SEXO / SEX', undefined],
])('the sex in "%s" is %s', (text, expected) => {
  expect(parseText(parseSex, text)).toBe(expected);
});

test.each(['ANO DE REGISTRO 2020 02', 'COL CENTRO 20000', 'IDMEX9876543210<<0042000000017'])(
  '"%s" holds no field of the front',
  (text) => {
    expect(patternParsers.filter((parse) => parseText(parse, text))).toEqual([]);
  },
);
