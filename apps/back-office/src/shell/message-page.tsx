import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../ui/page';

export function MessagePage({ kind }: { kind: 'forbidden' | 'notFound' | 'crashed' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t(`messages.${kind}.title`)} description={t(`messages.${kind}.hint`)}>
      {/* A full page load also recovers from a crash, or from a release that replaced the code. */}
      <Anchor href={import.meta.env.BASE_URL}>{t('messages.goToQueues')}</Anchor>
    </Page>
  );
}
