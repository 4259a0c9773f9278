import { findAddressErrors, findCardErrors, findPersonErrors, findWarnings } from '@voter/rules';
import { expect, test } from 'vitest';
import { buildDemoElection } from '../demo/election';
import { generatePerson, toRequestFields } from './person';

const people = Array.from({ length: 600 }, (_, seed) =>
  generatePerson(seed, { country: seed % 10 === 0 ? 'MX' : undefined }),
);

test('one seed always gives the same person', () => {
  expect(generatePerson(7)).toEqual(people[7]);
});

test('different seeds give different voter keys', () => {
  expect(new Set(people.map(({ card }) => card.voterKey)).size).toBe(people.length);
});

test('every person is eligible in the demo election', () => {
  const { electionDate } = buildDemoElection(new Date());
  const terms = { electionDate, minValidityYear: Number(electionDate.slice(0, 4)) };

  const errors = people
    .map(toRequestFields)
    .flatMap(({ card, person, address }) => [
      ...findCardErrors(card, terms),
      ...findPersonErrors(person, address.country === 'MX' ? 'early_domestic' : 'abroad_postal'),
      ...findAddressErrors(address),
    ]);

  expect(errors).toEqual([]);
});

test('no person raises a warning', () => {
  expect(people.map(toRequestFields).flatMap(findWarnings)).toEqual([]);
});

test.each([
  ['one surname', ({ name }) => name.secondSurname === null],
  ['an Ñ', ({ card }) => card.fullName.includes('Ñ')],
  ['an accent', ({ card }) => /[ÁÉÍÓÚ]/.test(card.fullName)],
  ['a name that the MRZ truncates', ({ card }) => card.fullName.length > 30],
  ['sex X', ({ card }) => card.sex === 'X'],
  ['a CIC with a leading zero', ({ card }) => card.cic.startsWith('0')],
])('some people have %s', (_, hasTrait) => {
  expect(people.some(hasTrait)).toBe(true);
});
