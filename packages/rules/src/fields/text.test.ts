import fc from 'fast-check';
import { expect, test } from 'vitest';
import { propertyOptions } from '../../test/fixtures';
import { foldName, tidyCode, tidyNote, tidyText } from './text';

test.each(["Muñoz D'Amico", 'Straße', '東京都千代田区１－１', 'S/N'])(
  '%s is kept as typed',
  (text) => {
    expect(tidyText(text)).toBe(text);
  },
);

test('invisible characters and extra spaces are removed, and accents are composed', () => {
  expect(tidyText('\uFEFF Mun\u0303oz\u00A0\t Pe\u200Brez\0')).toBe('Muñoz Perez');
});

test('a note keeps its line breaks', () => {
  expect(tidyNote(' First  line \r\nSecond\n')).toBe('First line\nSecond');
});

test('a code loses case, separators and full-width forms', () => {
  expect(tidyCode('ab–１２ 3.4-c')).toBe('AB1234C');
});

test('a name folds to one key in any word order, case or accents', () => {
  expect(foldName('inés  MUÑOZ, D’Amico')).toBe('DAMICO INES MUNOZ');
});

test('tidying text twice changes nothing more', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(tidyText(tidyText(text))).toBe(tidyText(text));
  });
  fc.assert(property, propertyOptions);
});
