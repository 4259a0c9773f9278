import { Button } from '@mantine/core';
import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLocale } from '../locales/i18n';
import { useLocale } from '../locales/use-locale';

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'es' ? 'en' : 'es';
  return (
    <Button
      variant="subtle"
      color="text"
      size="compact-sm"
      lang={otherLocale}
      leftSection={<Languages size={16} />}
      onClick={() => void changeLocale(otherLocale)}
    >
      {t(`common.languages.${otherLocale}`, { lng: otherLocale })}
    </Button>
  );
}
