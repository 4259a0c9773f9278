import { languageTags, type Locale } from '@voter/rules';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { setDocumentLanguage } from '../device/accessibility';
import { createTranslator } from './translator';

export function LanguageProvider({
  locale,
  children,
}: PropsWithChildren<{ locale: Locale }>): ReactNode {
  const translator = useMemo(() => createTranslator(locale), [locale]);
  useEffect(() => setDocumentLanguage(languageTags[locale]), [locale]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
