import { countryCodes, locales } from '@voter/rules';
import { expect, test } from 'vitest';
import { createCountrySearch, getCountryName } from './country-names';

const searchCountries = createCountrySearch('es');

test.each(locales)('every country has its own name in %s', (locale) => {
  const names = countryCodes.map((country) => getCountryName(country, locale));

  expect(new Set(names.filter((name) => name.length > 2)).size).toBe(countryCodes.length);
});

test.each([
  ['espana', 'ES'],
  ['CANADÁ', 'CA'],
  ['EE. UU.', 'US'],
  ['usa', 'US'],
  ['germany', 'DE'],
  ['Holanda', 'NL'],
])('a search for %j finds %s first', (query, expected) => {
  expect(searchCountries(query)[0]).toBe(expected);
});

test('a search finds a word in the middle of a name', () => {
  expect(searchCountries('dominicana')).toEqual(['DO']);
});

test('an empty search lists every country', () => {
  expect(searchCountries('')).toHaveLength(countryCodes.length);
});
