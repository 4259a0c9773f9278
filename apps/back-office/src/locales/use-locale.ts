import { isOneOf, locales, type Locale } from '@voter/rules';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

function getLocale(): Locale {
  return isOneOf(locales, i18next.language) ? i18next.language : 'es';
}

/** Much cheaper than `useTranslation`, which matters in each row of a case. */
export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLanguage, getLocale);
}
