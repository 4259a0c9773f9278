import type { ManagedElection } from '@voter/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useParams } from 'react-router';
import { useCase, useElections } from '../../data/queries';
import type { Query } from '../../data/use-query';
import { FailureBand } from '../../ui/failure-band';
import { Loading } from '../../ui/loading';
import { Page } from '../../ui/page';
import { CaseWorkspace } from './case-workspace';

export function CasePage(): ReactNode {
  const { caseId = '' } = useParams();
  const electionsQuery = useElections();
  // The key resets the viewer and the dialogs between cases.
  return <CaseLoader key={useLocation().key} caseId={caseId} electionsQuery={electionsQuery} />;
}

interface CaseLoaderProps {
  caseId: string;
  electionsQuery: Query<ManagedElection[]>;
}

function CaseLoader({ caseId, electionsQuery }: CaseLoaderProps): ReactNode {
  const { t } = useTranslation();
  const caseQuery = useCase(caseId);
  const request = caseQuery.data;

  if (request && electionsQuery.data) {
    const election = electionsQuery.data.find(({ id }) => id === request.electionId);
    if (election) {
      return <CaseWorkspace request={request} query={caseQuery} timeZone={election.timeZone} />;
    }
  }
  const failedQuery = [caseQuery, electionsQuery].find(({ failure }) => failure);
  if (!failedQuery) return <Loading />;
  return (
    <Page title={t('case.cannotOpen')}>
      <FailureBand failure={failedQuery.failure} onRetry={() => void failedQuery.reload()} />
    </Page>
  );
}
