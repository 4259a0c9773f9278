import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useParams } from 'react-router';
import { useCase, useElections } from '../../data/queries';
import { FailureBand } from '../../ui/failure-band';
import { Loading } from '../../ui/loading';
import { Page } from '../../ui/page';
import { CaseWorkspace } from './case-workspace';

export function CasePage(): ReactNode {
  const { caseId = '' } = useParams();
  // The key resets the viewer and the dialogs between cases.
  return <CaseLoader key={useLocation().key} caseId={caseId} />;
}

function CaseLoader({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const caseQuery = useCase(caseId);
  const electionsQuery = useElections();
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
