import { isOneOf, locales, type Locale } from '@voter/rules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

const STORAGE_KEY = 'back-office.locale';

const resources: Record<Locale, { translation: typeof es }> = {
  es: { translation: es },
  en: { translation: en },
};

export function initializeI18n(): void {
  const storedLocale = localStorage.getItem(STORAGE_KEY);
  i18next.on('languageChanged', (locale) => {
    document.documentElement.lang = locale;
  });
  void i18next.use(initReactI18next).init({
    initAsync: false,
    resources,
    lng: isOneOf(locales, storedLocale) ? storedLocale : 'es',
    // React escapes text.
    interpolation: { escapeValue: false },
  });
}

export async function changeLocale(locale: Locale): Promise<void> {
  localStorage.setItem(STORAGE_KEY, locale);
  await i18next.changeLanguage(locale);
}
