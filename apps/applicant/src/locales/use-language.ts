import type { Locale } from '@voter/rules';
import { useTranslation } from 'react-i18next';

/** The language that is on screen, for the `wording` and date formats of the rules. */
export function useLanguage(): Locale {
  return useTranslation().i18n.language === 'en' ? 'en' : 'es';
}
