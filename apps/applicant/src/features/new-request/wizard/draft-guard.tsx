import type { Election } from '@voter/contract';
import type { Modality } from '@voter/rules';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ElectionPlaceholder } from '../../../components/query-states';
import { useDraftValue, useElection } from '../../../data';
import { LoadingState } from '../../../ui/loading-state';
import { Screen } from '../../../ui/screen';
import { useWizardExit } from './use-wizard-exit';

interface WizardTerms {
  requestId: string;
  modality: Modality;
  election: Election;
}

const WizardTermsContext = createContext<WizardTerms | null>(null);

export function useWizardTerms(): WizardTerms {
  const terms = use(WizardTermsContext);
  if (!terms) throw new Error('useWizardTerms requires a DraftGuard ancestor');
  return terms;
}

/** Renders a step only while there is a draft, and leaves the wizard once it is submitted or deleted. */
export function DraftGuard({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const requestId = useDraftValue((draft) => draft?.id);
  const modality = useDraftValue((draft) => draft?.modality);
  const election = useElection().data;
  useWizardExit(!requestId);

  const terms = useMemo(
    () => (requestId && modality && election ? { requestId, modality, election } : null),
    [requestId, modality, election],
  );
  if (!terms) {
    return (
      <Screen title={t('oneMoment')}>
        {election ? <LoadingState /> : <ElectionPlaceholder />}
      </Screen>
    );
  }
  return (
    <WizardTermsContext key={requestId} value={terms}>
      {children}
    </WizardTermsContext>
  );
}
