import type { ManagedElection } from '@voter/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { callService } from '../../data/api';
import { useFreshResult } from '../../data/use-query';
import { FailureBand } from '../../ui/failure-band';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { ElectionForm } from './election-form';
import { createNewElectionValues, toFormValues } from './election-values';

export function EditElectionPage(): ReactNode {
  const { t } = useTranslation();
  const { electionId } = useParams();
  // Saving replaces the whole election, so a cached copy could undo another admin's change.
  const query = useFreshResult(() => callService('GET /review/elections'));
  const isNew = electionId === 'new';

  function renderForm(elections: ManagedElection[]): ReactNode {
    if (isNew) return <ElectionForm initialValues={createNewElectionValues(elections[0])} />;
    const election = elections.find(({ id }) => id === electionId);
    if (!election) return <FailureBand failure={{ code: 'not_found', errors: [] }} />;
    return (
      <ElectionForm
        key={election.id}
        electionId={election.id}
        initialValues={toFormValues(election)}
      />
    );
  }

  return (
    <Page
      title={t(isNew ? 'elections.create' : 'elections.edit')}
      description={t('elections.formHint')}
    >
      <QueryView query={query}>{renderForm}</QueryView>
    </Page>
  );
}
