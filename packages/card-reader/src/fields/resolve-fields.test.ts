import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateMrzLines } from '../../../../dev/samples/codes';
import { createRandom } from '../../../../dev/samples/random';
import {
  arbitraryGlyphs,
  toDistributions,
  toGlyphs,
  toNameLetters,
} from '../../../../test/support/glyphs';
import { parseMrz } from '../back/parse-mrz';
import { resolveFields } from './resolve-fields';

const name = { firstSurname: 'PIÑA', secondSurname: 'LUNA', givenNames: 'ROSA' };
const card = {
  fullName: 'PIÑA LUNA ROSA',
  voterKey: 'PXLNRS70031509M300',
  cic: '012345678',
  ocr: '0042000000017',
  birthDate: '1970-03-15',
  sex: 'M',
  validityYear: 2031,
  populationCode: 'PILR700315MDFXNS08',
};

function createFront(overrides = {}) {
  return {
    nameLines: Object.values(name).map(toNameLetters),
    voterKey: toDistributions(card.voterKey),
    populationCode: toDistributions(card.populationCode),
    birthDate: toDistributions('19700315'),
    validity: toDistributions('2031'),
    sex: toDistributions('M'),
    ...overrides,
  };
}

function createMrz(overrides = {}, distortLine = (line) => line) {
  const lines = generateMrzLines(createRandom(1, 'mrz'), { ...name, ...card, ...overrides });
  return parseMrz(lines.map(distortLine).map(toGlyphs));
}

test('sides that agree give every field with certainty', () => {
  expect(resolveFields(createFront(), createMrz())).toEqual({ fields: card, unsure: [] });
});

test('nothing read gives no field', () => {
  expect(resolveFields()).toEqual({ fields: {}, unsure: [] });
});

test('the front alone gives all but the numbers of the back', () => {
  const { cic, ocr, ...frontFields } = card;

  expect(resolveFields(createFront()).fields).toEqual(frontFields);
});

test('noise on the back never gives a field with an unknown character', () => {
  fc.assert(
    fc.property(fc.tuple(arbitraryGlyphs, arbitraryGlyphs, arbitraryGlyphs), (lines) => {
      expect(JSON.stringify(resolveFields(createFront(), parseMrz(lines)))).not.toMatch(/[?<]/);
    }),
    { seed: 1 },
  );
});

test('a number that fails its check digit is given as read, and unsure', () => {
  const mrz = createMrz({}, (line) => line.replace(card.cic, '012345679'));

  expect(resolveFields(createFront(), mrz)).toMatchObject({
    fields: { cic: '012345679' },
    unsure: ['cic', 'ocr'],
  });
});

test('a number with an illegible digit is left out, not completed from its check digit', () => {
  const mrz = createMrz({}, (line) => line.replace(card.cic, '0123 5678'));

  expect(resolveFields(createFront(), mrz).fields).not.toHaveProperty('cic');
});

test('the rest of the card settles a doubtful digit of the date in the voter key', () => {
  const voterKey = toDistributions(card.voterKey).with(9, { 8: 0.7, 3: 0.3 });

  expect(resolveFields(createFront({ voterKey }), createMrz())).toEqual({
    fields: card,
    unsure: [],
  });
});

test('a doubtful character that nothing else repeats makes the voter key unsure', () => {
  const voterKey = toDistributions(card.voterKey).with(15, { 3: 0.7, 8: 0.3 });

  expect(resolveFields(createFront({ voterKey }), createMrz()).unsure).toEqual(['voterKey']);
});

test('a CURP that its check digit corrects is unsure', () => {
  const populationCode = toDistributions(card.populationCode).with(1, { E: 0.6, I: 0.4 });

  expect(resolveFields(createFront({ populationCode }), createMrz())).toEqual({
    fields: card,
    unsure: ['populationCode'],
  });
});

test('a doubtful H or M, which its check digit cannot see, makes the CURP unsure', () => {
  const populationCode = toDistributions(card.populationCode).with(10, { H: 0.9, M: 0.1 });

  expect(resolveFields(createFront({ populationCode }), createMrz()).unsure).toEqual([
    'populationCode',
  ]);
});

test('an X in the voter key restores a tilde that was not seen, unsure', () => {
  const nameLines = ['PINA', 'LUNA', 'ROSA'].map(toNameLetters);

  expect(resolveFields(createFront({ nameLines }), createMrz())).toEqual({
    fields: card,
    unsure: ['fullName'],
  });
});

test('a printed birth date that three other sources contradict is outvoted, and unsure', () => {
  const front = createFront({ birthDate: toDistributions('19700316') });

  expect(resolveFields(front, createMrz())).toEqual({ fields: card, unsure: ['birthDate'] });
});

test.each(['1931-03-15', '2003-03-15'])('the back alone gives the century of %s', (birthDate) => {
  expect(resolveFields(undefined, createMrz({ birthDate })).fields.birthDate).toBe(birthDate);
});

test.each([
  ['sex', 'H'],
  ['validityYear', 2028],
])('where the sides differ on %s, the printed value is given, unsure', (field, mrzValue) => {
  expect(resolveFields(createFront(), createMrz({ [field]: mrzValue }))).toEqual({
    fields: card,
    unsure: [field],
  });
});

test('a stated sex is sure even where the codes have another', () => {
  const reading = resolveFields(
    createFront({ sex: toDistributions('X') }),
    createMrz({ sex: 'X' }),
  );

  expect(reading).toMatchObject({ fields: { sex: 'X' }, unsure: [] });
});

test('a sex that both sides hide is taken from the codes, unsure', () => {
  const reading = resolveFields(createFront({ sex: undefined }), createMrz({ sex: '<' }));

  expect(reading).toEqual({ fields: card, unsure: ['sex'] });
});
