import { isOneOf, locales, type Locale } from '@voter/rules';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  const { language } = useTranslation().i18n;
  return isOneOf(locales, language) ? language : 'es';
}
