import { expect, test } from 'vitest';
import { person } from '../../test/fixtures';
import { countryCodes } from './country';
import { findPersonErrors, tidyPerson } from './person';
import { tidyPhone } from './phone';

const findErrors = (changes, modality = 'abroad_postal') =>
  findPersonErrors(tidyPerson({ ...person, ...changes }), modality);

test.each(['VACA010101HYNXXX02', 'XEXX900101XDFXXX09', 'puei 000229 mne rjn a1'])(
  'the CURP %s is accepted',
  (populationCode) => {
    expect(findErrors({ populationCode })).toEqual([]);
  },
);

test.each([
  ['populationCode', 'PUEI550230MJCRJN01', { code: 'invalid_date' }],
  ['populationCode', 'PUEI550317FJCRJN01', { code: 'wrong_character', count: 11 }],
  ['populationCode', 'PUEI550317MJXRJN01', { code: 'wrong_character', count: 13 }],
  ['populationCode', 'PUEI550317MJCRAN01', { code: 'wrong_character', count: 15 }],
  ['email', 'ines@example', { code: 'invalid_email' }],
  ['email', 'ines prueba@example.org', { code: 'invalid_email' }],
  ['email', 'a@example.org,b@example.org', { code: 'invalid_email' }],
  ['phone', '55 1234 5678', { code: 'country_code_missing' }],
  ['phone', '+1 312 555', { code: 'invalid_phone' }],
  ['phone', '+1 000 000 0000', { code: 'invalid_phone' }],
  ['residenceCountry', 'ZZ', { code: 'unknown_country' }],
  ['residenceCountry', 'mx', { code: 'must_be_abroad' }],
])('%s %j is refused with %j', (field, value, expected) => {
  expect(findErrors({ [field]: value })).toEqual([{ path: `person.${field}`, ...expected }]);
});

test('the early vote requires residence in Mexico', () => {
  expect(findErrors({}, 'early_domestic')).toEqual([
    { path: 'person.residenceCountry', code: 'must_be_mexico' },
  ]);
});

test('an e-mail address keeps its dots and tag', () => {
  expect(tidyPerson({ ...person, email: ' Ines.P+Mama @Example.org ' }).email).toBe(
    'ines.p+mama@example.org',
  );
});

test.each([
  ['+52 1 55 1234 5678', '', '+525512345678'],
  ['0052 044 55-1234-5678', '', '+525512345678'],
  ['+44 (0)20 7946 0958', '', '+442079460958'],
  ['\u202A+1 (312) 555.0147\u202C', '', '+13125550147'],
  ['(312) 555-0147', 'US', '+13125550147'],
  ['+52 55 1234 5678', 'US', '+525512345678'],
  ['011 52 1 55 1234 5678', 'US', '+525512345678'],
  ['044 55 1234 5678', 'MX', '+525512345678'],
  ['52 55 1234 5678', 'MX', '+525512345678'],
  ['52 1 55 1234 5678', 'MX', '+525512345678'],
])('the phone %j dialed from %j is %s', (text, dialingCountry, expected) => {
  expect(tidyPhone(text, dialingCountry)).toBe(expected);
});

test('the countries are the 249 of ISO 3166-1, and Kosovo', () => {
  expect(new Set(countryCodes).size).toBe(250);
});
