import { isAbroad, isOneOf, sexes, type Locale, type Modality, type Target } from '../vocabulary';
import { en } from './en';
import { es } from './es';
import type { Wording } from './wording';

export const wording: Record<Locale, Wording> = { es, en };

export const languageTags: Record<Locale, string> = { es: 'es-MX', en: 'en-US' };

export function describeTarget(target: Target, modality: Modality, locale: Locale): string {
  const isJustification = target === 'stay_proof' && !isAbroad(modality);
  return isJustification ? wording[locale].earlyVoteJustification : wording[locale].targets[target];
}

export function describeSex(sex: string, locale: Locale): string {
  return isOneOf(sexes, sex) ? wording[locale].sexes[sex] : sex;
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
