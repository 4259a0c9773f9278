import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, RefreshButton, StaleDataNotice } from '../../components/query-states';
import { useHasActiveRequest } from '../../components/use-has-active-request';
import { useDraftValue, useElection, useRequests } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { useRefreshOnFocus } from '../../navigation/use-refresh-on-focus';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { RuledList } from '../../ui/ruled-list';
import { Screen } from '../../ui/screen';
import { DraftSummary } from './draft-summary';
import { RelativesHint } from './relatives-hint';
import { RequestRow } from './request-row';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const election = useElection().data;
  const query = useRequests();
  const hasDraft = useDraftValue((draft) => draft !== null);
  const hasActiveRequest = useHasActiveRequest();
  useRefreshOnFocus(query.refresh);

  const requests = query.data ?? [];
  // A draft needs no connection, so a list that failed to load does not hold one back.
  const isLoading = !query.data && !query.failure;
  const canStart = !hasDraft && !hasActiveRequest && !isLoading;

  return (
    <Screen
      title={t('title')}
      introduction={election?.name}
      action={{
        label: t('settings'),
        icon: 'settings',
        onPress: () => navigation.navigate('Settings'),
      }}
      footer={
        canStart && (
          <Button icon="plus" label={t('start')} onPress={() => navigation.navigate('Modality')} />
        )
      }
      onRefresh={query.refresh}
    >
      <StaleDataNotice query={query} />
      <DraftSummary />
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && !hasDraft && (
        <EmptyState drawing="ballotBox" title={t('empty.title')} message={t('empty.message')} />
      )}
      {requests.length > 0 && (
        <Column gap="xs">
          <RuledList isEnclosed>
            {requests.map((request) => (
              <RequestRow
                key={request.id}
                request={request}
                onPress={() => navigation.navigate('RequestDetail', { id: request.id })}
              />
            ))}
          </RuledList>
          <RefreshButton query={query} />
        </Column>
      )}
      {hasActiveRequest && <RelativesHint />}
    </Screen>
  );
}
