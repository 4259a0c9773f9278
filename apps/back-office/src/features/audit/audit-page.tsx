import { Anchor } from '@mantine/core';
import type { AuditEntry } from '@voter/contract';
import { ScrollText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useQuery } from '../../data/use-query';
import { formatTimestamp } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { DataTable } from '../../ui/data-table';
import { EmptyState } from '../../ui/empty-state';
import { FolioLink } from '../../ui/folio-link';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { AuditFilters, type AuditFilter } from './audit-filters';

export function AuditPage(): ReactNode {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const filter = {
    requestId: searchParams.get('requestId') ?? undefined,
    actorId: searchParams.get('actorId') ?? undefined,
  };
  return (
    <Page title={t('navigation.audit')} description={t('audit.description')}>
      <AuditFilters filter={filter} />
      <AuditTrail key={searchParams.toString()} filter={filter} />
    </Page>
  );
}

function AuditTrail({ filter }: { filter: AuditFilter }): ReactNode {
  const { t } = useTranslation();
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useQuery('GET /review/audit', { query: { ...filter, cursor: cursors.at(-1) } });
  return (
    <PagedList
      query={query}
      cursors={cursors}
      onCursorsChange={setCursors}
      emptyState={
        <EmptyState icon={ScrollText} title={t('audit.empty')} hint={t('audit.emptyHint')} />
      }
    >
      {(entries) => <AuditTable entries={entries} />}
    </PagedList>
  );
}

function AuditTable({ entries }: { entries: AuditEntry[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();

  function renderActor({ actorId, actorName, actorType }: AuditEntry): ReactNode {
    const name = actorName ?? t(`audit.actorTypes.${actorType}`);
    if (!actorId) return name;
    return (
      <Anchor component={Link} to={`?actorId=${actorId}`}>
        {name}
      </Anchor>
    );
  }

  return (
    <DataTable
      label={t('navigation.audit')}
      rows={entries}
      getRowKey={(entry) => entry.id}
      columns={[
        { title: t('common.time'), render: (entry) => formatTimestamp(entry.at, locale) },
        { title: t('audit.person'), render: renderActor },
        { title: t('audit.action'), render: (entry) => t(`audit.actions.${entry.action}`) },
        {
          title: t('common.folio'),
          render: ({ requestId, folio }) =>
            requestId && folio && <FolioLink id={requestId} folio={folio} />,
        },
      ]}
    />
  );
}
