import { DAY_MS, HOUR_MS, MINUTE_MS, countryCodes, languageTags, type Locale } from '@voter/rules';

const countryNames: Record<Locale, Intl.DisplayNames> = {
  es: new Intl.DisplayNames(languageTags.es, { type: 'region' }),
  en: new Intl.DisplayNames(languageTags.en, { type: 'region' }),
};

export function formatCountry(country: string, locale: Locale): string {
  if (!countryCodes.includes(country)) return country;
  return countryNames[locale].of(country) ?? country;
}

export function listCountriesByName(locale: Locale): string[] {
  const collator = new Intl.Collator(languageTags[locale]);
  return countryCodes
    .map((code) => ({ code, name: formatCountry(code, locale) }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ code }) => code);
}

/** A compact date and time for tables. The default zone is the browser's. */
export function formatTimestamp(isoInstant: string, locale: Locale, timeZone?: string): string {
  return new Date(isoInstant).toLocaleString(languageTags[locale], {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone,
  });
}

export function formatCount(count: number, locale: Locale): string {
  return count.toLocaleString(languageTags[locale]);
}

export function formatPercent(fraction: number, locale: Locale): string {
  return fraction.toLocaleString(languageTags[locale], { style: 'percent' });
}

export function formatList(items: string[], locale: Locale): string {
  return new Intl.ListFormat(languageTags[locale]).format(items);
}

export function formatDuration(milliseconds: number, locale: Locale): string {
  const formatUnit = (value: number, unit: string): string =>
    value.toLocaleString(languageTags[locale], {
      style: 'unit',
      unit,
      unitDisplay: 'long',
      maximumFractionDigits: value < 10 ? 1 : 0,
    });
  if (milliseconds >= DAY_MS) return formatUnit(milliseconds / DAY_MS, 'day');
  if (milliseconds >= HOUR_MS) return formatUnit(milliseconds / HOUR_MS, 'hour');
  return formatUnit(Math.max(0, Math.round(milliseconds / MINUTE_MS)), 'minute');
}
