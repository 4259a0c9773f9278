import { expect, test } from 'vitest';
import { address } from '../../test/fixtures';
import { findAddressErrors, matchesPostalPattern, tidyAddress } from './address';
import { countryCodes } from './country';

const tidyWith = (changes) => tidyAddress({ ...address, ...changes });

test.each([
  { country: 'HK', region: 'Kowloon', postalCode: '' },
  { country: 'DK', region: undefined, postalCode: '2100' },
  { number: 'S/N' },
])('an address with %j is accepted', (changes) => {
  expect(findAddressErrors(tidyWith(changes))).toEqual([]);
});

test('the United States requires a region and a postal code', () => {
  expect(findAddressErrors(tidyWith({ region: ' ', postalCode: null }))).toEqual([
    { path: 'address.region', code: 'required' },
    { path: 'address.postalCode', code: 'required' },
  ]);
});

test.each([
  ['US', '606 08', '60608'],
  ['US', '60608 – 1234', '60608-1234'],
  ['GB', 'sw1a 1aa', 'SW1A 1AA'],
  ['JP', '１００－０００１', '100-0001'],
])('in %s the postal code %j is %s', (country, postalCode, expected) => {
  expect(tidyWith({ country, postalCode }).postalCode).toBe(expected);
});

test('coordinates are rounded to two decimals', () => {
  expect(tidyWith({ lat: 41.85617, lng: -87.66421 })).toMatchObject({ lat: 41.86, lng: -87.66 });
});

test('a neighborhood is kept only in Mexico', () => {
  expect(tidyWith({ country: 'MX', neighborhood: 'Centro' }).neighborhood).toBe('Centro');
  expect(tidyWith({ country: 'US', neighborhood: 'Centro' }).neighborhood).toBeNull();
});

test('the postal pattern of every country compiles', () => {
  expect(() => countryCodes.map((country) => matchesPostalPattern('1', country))).not.toThrow();
});
