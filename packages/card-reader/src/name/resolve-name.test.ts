import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toDistributions, toNameLetters } from '../../../../test/support/glyphs';
import { resolveName } from './resolve-name';

function toMrzLine(name) {
  return toDistributions(name.padEnd(30, '<').slice(0, 30));
}

function resolveText(printedLines, mrzName) {
  return resolveName(printedLines.map(toNameLetters), mrzName && toMrzLine(mrzName));
}

test('a well-formed name of any length is read back with certainty', () => {
  const namePart = fc.stringMatching(/^[A-Z]{2,9}( [A-Z]{2,9}){0,2}$/);
  const surnames = fc.array(namePart, { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(surnames, namePart, (surnameLines, givenNames) => {
      const lines = [...surnameLines, givenNames];
      const mrzName = `${surnameLines.join(' ')}  ${givenNames}`.replaceAll(' ', '<');
      expect(resolveText(lines, mrzName)).toEqual({ value: lines.join(' '), isSure: true });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['NÚÑEZ', 'SEBASTIÁN', 'RAÚL', 'GÜEMES'])(
  'the clearly printed marks of %s are kept',
  (word) => {
    expect(resolveText([word, 'ANA']).value).toBe(`${word} ANA`);
  },
);

test.each([
  ['GARCÍA', true],
  ['MARTÍNEZ', true],
  ['RAMÓN', true],
  ['MORÉNO', false],
  ['SALAZÁR', false],
  ['JÍMÉNEZ', false],
])('an accent is sure only where Spanish would write it: %s is %s', (word, isSure) => {
  expect(resolveText([word, 'ANA']).isSure).toBe(isSure);
});

test('a mark that may or may not be there makes the name unsure', () => {
  const surname = toNameLetters('LEON');
  surname[2].hasMark.isSure = false;

  const name = resolveName([surname, toNameLetters('ANA')], toMrzLine('LEON<<ANA'));

  expect(name).toEqual({ value: 'LEON ANA', isSure: false });
});

test('the back settles a letter that is doubtful on the front', () => {
  const surname = toNameLetters('ROJAS');
  surname[2].distribution = { I: 0.6, J: 0.4 };

  const name = resolveName([surname, toNameLetters('ANA')], toMrzLine('ROJAS<<ANA'));

  expect(name).toEqual({ value: 'ROJAS ANA', isSure: true });
});

test('a filler that was read as K does not enter the name', () => {
  const name = resolveText(['KU', 'EK', 'KARLA'], 'KUKEK<KKARLA<<K<<');

  expect(name).toEqual({ value: 'KU EK KARLA', isSure: true });
});

test.each([
  ['letters hidden on the front', ['ROJ', 'LUNA', 'ANA']],
  ['an initial hidden on the front', ['ROJAS', 'UNA', 'ANA']],
  ['a line hidden on the front', ['ROJAS', 'LUNA']],
  ['unrelated text on the front', ['TOTAL', 'DEBIDO']],
  ['no front', []],
])('with %s, the name comes from the back and is unsure', (_, lines) => {
  expect(resolveText(lines, 'ROJAS<LUNA<<ANA')).toEqual({ value: 'ROJAS LUNA ANA', isSure: false });
});

test('a letter that the back reads as a filler does not end the name', () => {
  expect(resolveText(['ROJAS', 'LUNA', 'JOSE'], 'ROJAS<LUNA<<<OSE').value).toBe('ROJAS LUNA JOSE');
});

test('a third line that the back lacks is not part of the name', () => {
  expect(resolveText(['ROJAS', 'ANA', 'DOMCLO'], 'ROJAS<<ANA').value).toBe('ROJAS ANA');
});

test('a name that the back cuts short is left out when the front is illegible', () => {
  expect(resolveText([], 'MONTES<DE<OCA<DE<LA<FUENTE<<ROSA')).toBeUndefined();
});
