import { Anchor, Button, Text } from '@mantine/core';
import type { ManagedElection } from '@voter/contract';
import { formatCalendarDate } from '@voter/rules';
import { CalendarOff, Check, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useElections } from '../../data/queries';
import { useMutation } from '../../data/use-mutation';
import { formatTimestamp } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { Band } from '../../ui/band';
import { DataTable, type Column } from '../../ui/data-table';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { notifySuccess } from '../../ui/notify';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { Stamp } from '../../ui/stamp';

export function ElectionsPage(): ReactNode {
  const { t } = useTranslation();
  const query = useElections();
  const createButton = (
    <Button component={Link} to="/elections/new" leftSection={<Plus size={16} />}>
      {t('elections.create')}
    </Button>
  );
  return (
    <Page
      title={t('navigation.elections')}
      description={t('elections.description')}
      actions={createButton}
    >
      <QueryView query={query}>
        {(elections) =>
          elections.length > 0 ? (
            <ElectionTable elections={elections} />
          ) : (
            <EmptyState
              icon={CalendarOff}
              title={t('elections.empty')}
              hint={t('elections.emptyHint')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

function ElectionTable({ elections }: { elections: ManagedElection[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [selectedElection, setSelectedElection] = useState<ManagedElection | null>(null);
  const columns: Column<ManagedElection>[] = [
    {
      title: t('common.name'),
      render: ({ id, name }) => (
        <Anchor component={Link} to={`/elections/${id}`} fw={600}>
          {name}
        </Anchor>
      ),
    },
    {
      title: t('elections.fields.electionDate'),
      render: ({ electionDate }) => formatCalendarDate(electionDate, locale),
    },
    ...(['registrationOpensAt', 'registrationClosesAt'] as const).map((field) => ({
      title: t(`elections.fields.${field}`),
      render: (election: ManagedElection) =>
        formatTimestamp(election[field], locale, election.timeZone),
    })),
    { title: t('elections.fields.timeZone'), render: ({ timeZone }) => timeZone },
    {
      title: t('common.status'),
      align: 'right',
      render: (election) =>
        election.isCurrent ? (
          <Stamp tone="success" icon={Check} label={t('elections.current')} />
        ) : (
          <Button variant="default" size="xs" onClick={() => setSelectedElection(election)}>
            {t('elections.makeCurrent')}
          </Button>
        ),
    },
  ];
  return (
    <>
      {!elections.some(({ isCurrent }) => isCurrent) && (
        <Band tone="warning" title={t('elections.noneCurrent')} />
      )}
      <DataTable
        label={t('navigation.elections')}
        columns={columns}
        rows={elections}
        getRowKey={({ id }) => id}
      />
      {selectedElection && (
        <MakeCurrentDialog election={selectedElection} onClose={() => setSelectedElection(null)} />
      )}
    </>
  );
}

interface MakeCurrentDialogProps {
  election: ManagedElection;
  onClose: () => void;
}

function MakeCurrentDialog({ election: { id, name }, onClose }: MakeCurrentDialogProps): ReactNode {
  const { t } = useTranslation();
  const query = useElections();
  const mutation = useMutation();

  async function makeCurrent(): Promise<void> {
    const result = await mutation.send('POST /admin/elections/:id/make-current', {
      params: { id },
      body: {},
    });
    if (!result.ok) return;
    void query.reload();
    notifySuccess(t('elections.madeCurrent', { name }));
    onClose();
  }

  return (
    <Dialog
      title={t('elections.makeCurrentTitle')}
      confirmLabel={t('elections.makeCurrent')}
      mutation={mutation}
      onConfirm={() => void makeCurrent()}
      onClose={onClose}
    >
      <Text>{t('elections.makeCurrentEffect', { name })}</Text>
    </Dialog>
  );
}
