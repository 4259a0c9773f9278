import { expect, test } from 'vitest';
import { card, election } from '../../test/fixtures';
import { findCardErrors, tidyCard } from './card';

const findErrors = (changes, terms = election) =>
  findCardErrors(tidyCard({ ...card, ...changes }), terms);

test('a card typed with spaces, dashes and lower case equals the clean card', () => {
  const typed = {
    fullName: ' PRUEBA  EJEMPLO INE\u0301S',
    voterKey: 'prejin 550317 14m700',
    cic: '012-345-678',
    ocr: '0123 4567 89012',
    birthDate: '17/03/1955',
    sex: 'mujer',
    validityYear: '2021 - 2031',
  };
  expect(tidyCard(typed)).toEqual(card);
});

test('NB is stored as X', () => {
  expect(tidyCard({ ...card, sex: 'nb' }).sex).toBe('X');
});

test.each([
  ['fullName', ' ', { code: 'required' }],
  ['fullName', '1234', { code: 'letters_required' }],
  ['fullName', 'A'.repeat(201), { code: 'too_long', count: 200 }],
  ['voterKey', 'PREJIN55031714M7', { code: 'characters_missing', count: 2 }],
  ['voterKey', 'PREJ1N55031714M700', { code: 'letter_expected', count: 5 }],
  ['voterKey', 'PREJIN55O31714M700', { code: 'digit_expected', count: 9 }],
  ['cic', '01234567', { code: 'digits_missing', count: 1 }],
  ['cic', '01234567A', { code: 'digits_only' }],
  ['ocr', '01234567890123', { code: 'digits_extra', count: 1 }],
  ['birthDate', '2009-06-07', { code: 'underage' }],
  ['birthDate', '1855-03-17', { code: 'invalid_date' }],
  ['sex', 'F', { code: 'invalid_choice' }],
  ['validityYear', 2026, { code: 'card_expired' }],
  ['validityYear', '31', { code: 'invalid_year' }],
  ['validityYear', '', { code: 'required' }],
])('%s %j is refused with %j', (field, value, expected) => {
  expect(findErrors({ [field]: value })).toEqual([{ path: `card.${field}`, ...expected }]);
});

test('someone who turns 18 on election day may apply', () => {
  expect(findErrors({ birthDate: '2009-06-06' })).toEqual([]);
});

test('an election can admit cards that expired the year before', () => {
  expect(findErrors({ validityYear: 2026 }, { ...election, minValidityYear: 2026 })).toEqual([]);
});
