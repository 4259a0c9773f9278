import { Text } from '@mantine/core';
import type { CaseSummary } from '@voter/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountry, formatTimestamp } from '../locales/format';
import { useLocale } from '../locales/use-locale';
import { DataTable, type Column } from './data-table';
import { FolioLink } from './folio-link';
import { StatusStamp } from './stamp';

export function CaseTable({ label, cases }: { label: string; cases: CaseSummary[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const columns: Column<CaseSummary>[] = [
    { title: t('common.folio'), render: (row) => <FolioLink id={row.id} folio={row.folio} /> },
    { title: t('common.name'), render: (row) => <Text fw={600}>{row.fullName}</Text> },
    { title: t('common.modality'), render: (row) => t(`common.modalities.${row.modality}`) },
    { title: t('common.country'), render: (row) => formatCountry(row.country, locale) },
    { title: t('common.status'), render: (row) => <StatusStamp status={row.status} /> },
    { title: t('common.received'), render: (row) => formatTimestamp(row.submittedAt, locale) },
  ];
  if (cases.some((row) => row.dueAt)) {
    columns.push({
      title: t('common.due'),
      render: (row) => row.dueAt && formatTimestamp(row.dueAt, locale),
    });
  }
  if (cases.some((row) => row.holderName)) {
    columns.push({ title: t('common.holder'), render: (row) => row.holderName });
  }
  return <DataTable label={label} columns={columns} rows={cases} getRowKey={(row) => row.id} />;
}
