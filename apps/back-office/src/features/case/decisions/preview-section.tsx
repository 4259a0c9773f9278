import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/page';
import { useApplicantLocale } from '../reason-preview';

export function PreviewSection({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const language = t(`common.languages.${useApplicantLocale()}`);
  return (
    <Section title={t('decisions.preview')} actions={<Text c="dimmed">{language}</Text>}>
      {children}
    </Section>
  );
}
