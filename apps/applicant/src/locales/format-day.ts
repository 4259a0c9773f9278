import { languageTags, type Locale } from '@voter/rules';

/** Formats the day of an instant in the device's time zone, with the month in words. */
export function formatDay(instant: string | number, locale: Locale): string {
  return new Date(instant).toLocaleDateString(languageTags[locale], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
