import { Grid } from '@mantine/core';
import type { ListExport } from '@voter/contract';
import { FileSpreadsheet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolledQuery } from '../../data/use-query';
import { formatCount, formatTimestamp } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { DataTable } from '../../ui/data-table';
import { ElectionPage } from '../../ui/election-page';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { ExportForm } from './export-form';

export function ListsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ElectionPage title={t('navigation.lists')} description={t('lists.description')}>
      {(election) => <ElectionLists key={election.id} electionId={election.id} />}
    </ElectionPage>
  );
}

function ElectionLists({ electionId }: { electionId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePolledQuery('GET /review/elections/:id/exports', { params: { id: electionId } });
  return (
    <QueryView query={query}>
      {(exports) => (
        <Grid gap={48}>
          <Grid.Col span={{ base: 12, md: 4 }}>
            <Section title={t('lists.newExport')}>
              <ExportForm
                electionId={electionId}
                exports={exports}
                onExport={() => void query.reload()}
              />
            </Section>
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 8 }}>
            <Section title={t('lists.history')}>
              <ExportTable exports={exports} />
            </Section>
          </Grid.Col>
        </Grid>
      )}
    </QueryView>
  );
}

function ExportTable({ exports }: { exports: ListExport[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  if (exports.length === 0) {
    return (
      <EmptyState icon={FileSpreadsheet} title={t('lists.empty')} hint={t('lists.emptyHint')} />
    );
  }
  return (
    <DataTable
      label={t('lists.history')}
      rows={exports}
      getRowKey={(row) => `${row.modality}:${row.number}`}
      columns={[
        { title: t('lists.number'), render: (row) => <b>{row.number}</b> },
        { title: t('common.modality'), render: (row) => t(`common.modalities.${row.modality}`) },
        {
          title: t('lists.content'),
          render: ({ since }) =>
            since === null ? t('lists.full') : t('lists.since', { number: since }),
        },
        { title: t('common.time'), render: (row) => formatTimestamp(row.createdAt, locale) },
        { title: t('lists.author'), render: (row) => row.staffName },
        {
          title: t('lists.rows'),
          align: 'right',
          render: ({ rowCount }) =>
            rowCount === null ? t('lists.incomplete') : formatCount(rowCount, locale),
        },
      ]}
    />
  );
}
