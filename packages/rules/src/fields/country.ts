import { getCountries } from 'libphonenumber-js/min';
import type { ValueError } from './field-error';

export const MEXICO = 'MX';

// The telephone numbering plan differs from ISO 3166-1 in these territories. Kosovo (XK) is kept.
const dialingOnlyCodes = ['AC', 'TA'];
const codesWithoutDialing = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];

export const countryCodes: readonly string[] = [
  ...getCountries().filter((code) => !dialingOnlyCodes.includes(code)),
  ...codesWithoutDialing,
].sort();

export function checkCountry(country: string): ValueError | null {
  if (!country) return { code: 'required' };
  return countryCodes.includes(country) ? null : { code: 'unknown_country' };
}
