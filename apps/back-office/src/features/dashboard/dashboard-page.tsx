import { SimpleGrid, Text } from '@mantine/core';
import type { Dashboard } from '@voter/contract';
import { wording } from '@voter/rules';
import { ChartColumn } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolledQuery } from '../../data/use-query';
import { formatCountry, formatTimestamp } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { ElectionPage } from '../../ui/election-page';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { ColumnChart } from './column-chart';
import { KeyFigures } from './key-figures';
import { RankingChart } from './ranking-chart';
import { buildDailySeries, buildHistogramSeries } from './series';

export function DashboardPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ElectionPage title={t('navigation.dashboard')} description={t('dashboard.description')}>
      {(election) => <ElectionDashboard electionId={election.id} />}
    </ElectionPage>
  );
}

function ElectionDashboard({ electionId }: { electionId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePolledQuery('GET /review/elections/:id/dashboard', {
    params: { id: electionId },
  });
  return (
    <QueryView query={query}>
      {(dashboard) =>
        dashboard.total > 0 ? (
          <Charts dashboard={dashboard} />
        ) : (
          <EmptyState
            icon={ChartColumn}
            title={t('dashboard.empty')}
            hint={t('dashboard.emptyHint')}
          />
        )
      }
    </QueryView>
  );
}

function Charts({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { statuses, reasons } = wording[locale];
  const { byDay, byStatus, byModality, byCountry, byReason, backlog, timeToDecision } = dashboard;
  return (
    <>
      <KeyFigures dashboard={dashboard} />
      <ColumnChart
        title={t('dashboard.byDay')}
        categoryLabel={t('dashboard.day')}
        points={buildDailySeries(byDay, locale)}
      />
      <SimpleGrid cols={{ base: 1, md: 3 }} spacing="xl">
        <RankingChart
          title={t('dashboard.byStatus')}
          points={byStatus.map(({ status, count }) => ({ label: statuses[status], count }))}
        />
        <ColumnChart
          title={t('dashboard.backlogByAge')}
          categoryLabel={t('dashboard.days')}
          points={buildHistogramSeries(backlog.byAge)}
        />
        <ColumnChart
          title={t('dashboard.timeToDecision')}
          categoryLabel={t('dashboard.days')}
          points={buildHistogramSeries(timeToDecision.byDuration)}
        />
        <RankingChart
          title={t('dashboard.byModality')}
          points={byModality.map(({ modality, count }) => ({
            label: t(`common.modalities.${modality}`),
            count,
          }))}
        />
        <RankingChart
          title={t('dashboard.byCountry')}
          points={byCountry.map(({ country, count }) => ({
            label: formatCountry(country, locale),
            count,
          }))}
        />
        <RankingChart
          title={t('dashboard.byReason')}
          points={byReason.map(({ reasonCode, count }) => ({
            label: reasons[reasonCode].title,
            count,
          }))}
        />
      </SimpleGrid>
      <Text c="dimmed" size="xs">
        {t('dashboard.computedAt', { time: formatTimestamp(dashboard.computedAt, locale) })}
      </Text>
    </>
  );
}
