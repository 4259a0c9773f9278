import { formatInstant } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElection, useIsOnline, type Query } from '../data';
import { useLanguage } from '../locales/use-language';
import { Button } from '../ui/button';
import { LoadingState } from '../ui/loading-state';
import { Notice } from '../ui/notice';
import { FailureNotice } from './failure-notice';

interface QueryStateProps {
  query: Query<unknown>;
}

/** Stands in for data that has never loaded. */
export function QueryPlaceholder({ query }: QueryStateProps): ReactNode {
  const isOnline = useIsOnline();
  const failureCode = isOnline ? query.failure?.code : 'network';
  if (!failureCode) return <LoadingState />;
  return (
    <FailureNotice code={failureCode} isRetrying={query.isRefreshing} onRetry={query.refresh} />
  );
}

export function ElectionPlaceholder(): ReactNode {
  const query = useElection();
  if (query.failure?.code !== 'not_found') return <QueryPlaceholder query={query} />;
  return (
    <FailureNotice code="no_election" isRetrying={query.isRefreshing} onRetry={query.refresh} />
  );
}

/** Browsers have no pull to refresh, and not everyone can make the gesture. */
export function RefreshButton({ query }: QueryStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon="retry"
      label={t('refresh')}
      isBusy={query.isRefreshing}
      onPress={query.refresh}
    />
  );
}

/** Says when the data on screen was last known, if it cannot be refreshed now. */
export function StaleDataNotice({ query }: QueryStateProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLanguage();
  const isOnline = useIsOnline();
  if (!query.fetchedAt || (isOnline && !query.failure)) return null;
  return (
    <Notice
      tone="info"
      icon="offline"
      title={isOnline ? t('freshness.failed') : t('freshness.offline')}
      message={t('freshness.lastKnown', {
        time: formatInstant(query.fetchedAt.toISOString(), locale),
      })}
    />
  );
}
