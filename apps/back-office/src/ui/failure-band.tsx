import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@voter/client';
import { describeFailure } from '../locales/describe-failure';
import { Band } from './band';

interface FailureBandProps {
  failure: Failure | null | undefined;
  onRetry?: () => void;
}

export function FailureBand({ failure, onRetry }: FailureBandProps): ReactNode {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Band tone="danger" role="alert" title={describeFailure(failure, t)}>
      {onRetry && (
        <Anchor component="button" type="button" onClick={onRetry}>
          {t('common.retry')}
        </Anchor>
      )}
    </Band>
  );
}
