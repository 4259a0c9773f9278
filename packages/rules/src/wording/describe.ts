import { isCalendarDate } from '../fields/calendar-date';
import { formatPhone } from '../fields/phone';
import {
  isJustification,
  isOneOf,
  sexes,
  type FieldPath,
  type Locale,
  type Modality,
  type Target,
} from '../vocabulary';
import { en } from './en';
import { es } from './es';
import type { Wording } from './wording';

export const wording: Record<Locale, Wording> = { es, en };

export const languageTags: Record<Locale, string> = { es: 'es-MX', en: 'en-US' };

export function describeTarget(target: Target, modality: Modality, locale: Locale): string {
  return isJustification(target, modality)
    ? wording[locale].earlyVoteJustification
    : wording[locale].targets[target];
}

export function describeSex(sex: string, locale: Locale): string {
  return isOneOf(sexes, sex) ? wording[locale].sexes[sex] : sex;
}

/** Puts a tidy value in words. Country names come from the caller, since Hermes has none. */
export function formatFieldValue(
  path: FieldPath,
  value: string,
  locale: Locale,
  getCountryName: (country: string, locale: Locale) => string,
): string {
  switch (path) {
    case 'card.birthDate':
      return isCalendarDate(value) ? formatCalendarDate(value, locale) : value;
    case 'card.sex':
      return describeSex(value, locale);
    case 'person.phone':
      return formatPhone(value);
    case 'person.residenceCountry':
    case 'address.country':
      return getCountryName(value, locale);
    default:
      return value;
  }
}

const dateInWords = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** Formats `YYYY-MM-DD` as the same day in every time zone. */
export function formatCalendarDate(date: string, locale: Locale): string {
  return new Date(`${date}T12:00:00Z`).toLocaleDateString(languageTags[locale], {
    ...dateInWords,
    timeZone: 'UTC',
  });
}

/** Formats an instant with the month in words and its zone named. The default zone is the device's. */
export function formatInstant(isoInstant: string, locale: Locale, timeZone?: string): string {
  return new Date(isoInstant).toLocaleString(languageTags[locale], {
    ...dateInWords,
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'long',
  });
}
