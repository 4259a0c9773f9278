import { expect, test } from 'vitest';
import { content } from '../test/fixtures';
import { applyChanges } from './lifecycle/changes';
import { findWarnings } from './warnings';

const { populationCode } = content.person;
const wrongCheckDigit = (Number(populationCode[17]) + 1) % 10;

test.each([
  ['person.populationCode', populationCode.slice(0, 17) + wrongCheckDigit, 'check_digit'],
  [
    'person.populationCode',
    `${populationCode.slice(0, 16)}O${populationCode[17]}`,
    'birth_date_differs',
  ],
  ['card.voterKey', 'PREJIN55031814M700', 'birth_date_differs'],
  ['address.postalCode', '6060', 'postal_code_pattern'],
  ['address.country', 'DE', 'address_outside_residence'],
])('%s %s warns of %s', (path, value, code) => {
  expect(findWarnings(applyChanges(content, { [path]: value }))).toEqual([{ path, code }]);
});

test('sex that differs between the card and its codes gives no warning', () => {
  expect(findWarnings(applyChanges(content, { 'card.sex': 'H' }))).toEqual([]);
});

test('a half-typed code gives no warning', () => {
  expect(findWarnings(applyChanges(content, { 'person.populationCode': 'PUEI55' }))).toEqual([]);
});
