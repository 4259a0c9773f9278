import { getLocales } from 'expo-localization';

export function listLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
