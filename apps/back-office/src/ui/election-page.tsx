import type { ManagedElection } from '@voter/contract';
import { CalendarOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElections } from '../data/queries';
import { useRetainedState } from '../data/use-retained-state';
import { EmptyState } from './empty-state';
import { OptionSelect, buildNamedOptions } from './option-select';
import { Page } from './page';
import { QueryView } from './query-view';

interface ElectionPageProps {
  title: string;
  description: string;
  children: (election: ManagedElection) => ReactNode;
}

/** A page about one election, by default the current one. */
export function ElectionPage({ title, description, children }: ElectionPageProps): ReactNode {
  const { t } = useTranslation();
  const query = useElections();
  const [selectedId, setSelectedId] = useRetainedState<string | null>('election', null);
  const elections = query.data ?? [];
  const election =
    elections.find(({ id, isCurrent }) => (selectedId ? id === selectedId : isCurrent)) ??
    elections[0];

  const select = election && (
    <OptionSelect
      label={t('common.election')}
      miw={280}
      {...buildNamedOptions(elections)}
      value={election.id}
      onChange={setSelectedId}
    />
  );
  const emptyState = (
    <EmptyState icon={CalendarOff} title={t('elections.empty')} hint={t('elections.emptyHint')} />
  );
  return (
    <Page title={title} description={description} actions={select}>
      <QueryView query={query}>{() => (election ? children(election) : emptyState)}</QueryView>
    </Page>
  );
}
