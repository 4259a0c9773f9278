import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import memoizeOne from 'memoize-one';
import type { ValueError } from './field-error';
import { tidyCode } from './text';

/** Mexico retired these mobile and long-distance prefixes in 2019, and people still type them. */
const RETIRED_MEXICAN_PREFIX = /^\+52(?:1|01|044|045)(?=\d{10}$)/;

/** A number is checked right after it is tidied, and parsing it costs more than any other field. */
const parsePhone = memoizeOne((text: string, defaultCountry: CountryCode | undefined) =>
  parsePhoneNumberFromString(text, { defaultCountry, extract: false }),
);

/**
 * Converts a phone number to E.164. A national number needs `dialingCountry`, which is never
 * inferred from residence: ten Mexican digits can also be a valid number in the United States.
 */
export function tidyPhone(text: string, dialingCountry = ''): string {
  const typed = tidyCode(text).replace(/[()]/g, '').replace(/^00/, '+');
  // Forms tidy an empty phone on every keystroke, and the parser is slow to refuse it.
  if (!typed) return typed;
  const defaultCountry = isSupportedCountry(dialingCountry) ? dialingCountry : undefined;
  const parsed = parsePhone(typed, defaultCountry);
  return parsed ? parsed.number.replace(RETIRED_MEXICAN_PREFIX, '+52') : typed;
}

export function checkPhone(phone: string): ValueError | null {
  if (!phone) return { code: 'required' };
  if (/^\d+$/.test(phone)) return { code: 'country_code_missing' };
  const isValid = parsePhone(phone, undefined)?.isValid() ?? false;
  return isValid ? null : { code: 'invalid_phone' };
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Gives `+1` for `US`, and null for a territory without a calling code. */
export function getCallingCode(country: string): string | null {
  return isSupportedCountry(country) ? `+${getCountryCallingCode(country)}` : null;
}
