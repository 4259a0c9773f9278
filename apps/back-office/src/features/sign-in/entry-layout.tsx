import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '../../ui/language-switch';
import { Masthead } from '../../ui/masthead';
import { usePageTitle } from '../../ui/use-page-title';

interface EntryLayoutProps {
  title: string;
  width: number;
  children: ReactNode;
}

/** The frame of the pages that come before a session. */
export function EntryLayout({ title, width, children }: EntryLayoutProps): ReactNode {
  const { t } = useTranslation();
  usePageTitle(title);
  return (
    <>
      <Masthead>
        <LanguageSwitch />
      </Masthead>
      <Stack component="main" maw={width} mx="auto" px="var(--page-margin)" py="8vh" gap="lg">
        <div>
          <Text c="accent" fw={700} size="xs" tt="uppercase" lts="0.08em">
            {t('signIn.audience')}
          </Text>
          <Title fz={34}>{title}</Title>
        </div>
        {children}
      </Stack>
    </>
  );
}
