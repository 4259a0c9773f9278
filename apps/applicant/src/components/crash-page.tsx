import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Page } from '../ui/page';

export function CrashPage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={t('crash.title')}
      footer={<Button label={t('crash.action')} onPress={resetErrorBoundary} />}
    >
      <EmptyState drawing="interrupted" message={t('crash.message')} />
    </Page>
  );
}
