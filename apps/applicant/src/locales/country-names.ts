import { countryCodes, foldText, type Locale } from '@voter/rules';
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import spanish from 'i18n-iso-countries/langs/es.json' with { type: 'json' };

type CountryNames = Record<string, string | string[]>;

/** Common names take precedence over the formal ones of ISO 3166. The first is displayed. */
const commonNames: Record<Locale, CountryNames> = {
  es: {
    GB: ['Reino Unido', 'Inglaterra', 'Escocia', 'Gales'],
    KP: 'Corea del Norte',
    KR: 'Corea del Sur',
    LA: 'Laos',
    NL: ['Países Bajos', 'Holanda'],
    SY: 'Siria',
    US: ['Estados Unidos', 'Estados Unidos de América', 'EUA', 'EEUU'],
  },
  en: {
    CN: 'China',
    GB: ['United Kingdom', 'England', 'Scotland', 'Wales'],
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MK: 'North Macedonia',
    RU: 'Russia',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
};

const formalNames: Record<Locale, CountryNames> = { es: spanish.countries, en: english.countries };

export function getCountryName(country: string, locale: Locale): string {
  return listNames(country, locale)[0] ?? country;
}

/**
 * Returns a search over names in both languages, regardless of case, accents and punctuation.
 * Names that start with the query come first; an empty query gives every country in order.
 */
export function createCountrySearch(locale: Locale): (query: string) => string[] {
  const entries = countryCodes
    .map((code) => ({
      code,
      sortKey: foldText(getCountryName(code, locale)),
      searchKeys: [...listNames(code, 'es'), ...listNames(code, 'en')].map(toSearchKey),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return (query) => {
    const queryKey = toSearchKey(query);
    const matches = [
      ...entries.filter(({ searchKeys }) => searchKeys.some((key) => key.startsWith(queryKey))),
      ...entries.filter(({ searchKeys }) => searchKeys.some((key) => key.includes(queryKey))),
    ];
    return [...new Set(matches.map(({ code }) => code))];
  };
}

function listNames(country: string, locale: Locale): string[] {
  return [commonNames[locale][country] ?? [], formalNames[locale][country] ?? []].flat();
}

function toSearchKey(text: string): string {
  return foldText(text).replace(/ /g, '');
}
