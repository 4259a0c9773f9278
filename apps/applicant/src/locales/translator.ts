import type { Locale } from '@voter/rules';
import { createInstance, type i18n } from 'i18next';
import { namespaces } from './namespaces';

export function createTranslator(locale: Locale): i18n {
  const resources = Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[locale]]),
  );
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: { [locale]: resources },
    defaultNS: 'common',
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
