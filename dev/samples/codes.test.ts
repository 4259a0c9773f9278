import { expect, test } from 'vitest';
import { generateMrzLines, generatePopulationCode, generateVoterKey } from './codes';
import { createRandom } from './random';

const random = createRandom(1, 'test');
const record = {
  firstSurname: 'PIÑA',
  secondSurname: 'DE LA ROSA',
  givenNames: 'MARÍA DEL SOCORRO',
  birthDate: '1974-08-12',
  sex: 'M',
  stateNumber: 14,
  cic: '123456789',
  ocr: '0001000000001',
  validityYear: 2033,
};

test('a voter key skips particles and a leading María, and has X for Ñ', () => {
  expect(generateVoterKey(random, record)).toMatch(/^PXRSSC74081214M\d{3}$/);
});

test('a CURP has X for a missing second surname', () => {
  const populationCode = generatePopulationCode({ ...record, secondSurname: null });

  expect(populationCode).toMatch(/^PIXS740812MJCXXC0\d$/);
});

test('the MRZ carries the numbers and dates with their check digits', () => {
  const [firstLine, secondLine] = generateMrzLines(random, record);

  expect(firstLine).toBe('IDMEX1234567897<<0001000000001');
  expect(secondLine).toMatch(/^7408122M3312315MEX[\d<]{11}\d$/);
});

test('the MRZ name has no marks and is cut at 30 characters', () => {
  expect(generateMrzLines(random, record)[2]).toBe('PINA<DE<LA<ROSA<<MARIA<DEL<SOC');
});
