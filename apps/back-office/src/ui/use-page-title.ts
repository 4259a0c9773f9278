import { useDocumentTitle } from '@mantine/hooks';
import { wording } from '@voter/rules';
import { useLocale } from '../locales/use-locale';

/** The browser's history stores `title`, so it must hold no personal data. */
export function usePageTitle(title: string): void {
  useDocumentTitle(`${title} · ${wording[useLocale()].productName}`);
}
