import { describeTarget, isAbroad, isDocumentRequired } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachedKinds, useAttachment, useDraftActions, useDraftValue } from '../../data';
import { DocumentSlot } from '../../forms/documents/document-slot';
import { useLanguage } from '../../locales/use-language';
import { Checkbox } from '../../ui/checkbox';
import { GuardedButton } from '../../ui/guarded-button';
import { Notice } from '../../ui/notice';
import { useWizardTerms } from './wizard/draft-guard';
import { StepScreen } from './wizard/step-screen';
import { supportingKinds } from './wizard/target-routes';
import { useStepNavigation } from './wizard/use-step-navigation';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const locale = useLanguage();
  const { requestId, modality } = useWizardTerms();
  const { goForward } = useStepNavigation();
  const attachedKinds = useAttachedKinds(requestId);
  const isProofOutdated = useDraftValue((draft) => draft?.isAddressProofOutdated);
  const missingKinds = supportingKinds.filter(
    (kind) => isDocumentRequired(kind, modality) && !attachedKinds.includes(kind),
  );
  const missingItems = missingKinds.map((kind) => describeTarget(kind, modality, locale));
  const slot = { requestId, modality };

  return (
    <StepScreen
      title={t('documents.title')}
      introduction={t('documents.introduction')}
      footer={
        <GuardedButton label={t('common:next')} missingItems={missingItems} onPress={goForward} />
      }
    >
      <DocumentSlot {...slot} kind="address_proof">
        {isProofOutdated && missingKinds.includes('address_proof') && (
          <Notice tone="warning" title={t('documents.outdatedProof')} />
        )}
      </DocumentSlot>
      <DocumentSlot {...slot} kind="signature" />
      {isAbroad(modality) ? <DocumentSlot {...slot} kind="stay_proof" /> : <JustificationSlot />}
    </StepScreen>
  );
}

/** A justification may hold health data, so none is attached, or stays attached, without consent. */
function JustificationSlot(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { requestId, modality } = useWizardTerms();
  const { saveHealthDataConsent } = useDraftActions();
  const { remove } = useAttachment({ requestId, kind: 'stay_proof' });
  const hasConsent = useDraftValue((draft) => draft?.hasHealthDataConsent ?? false);
  return (
    <DocumentSlot
      requestId={requestId}
      modality={modality}
      kind="stay_proof"
      isLocked={!hasConsent}
    >
      <Checkbox
        label={t('documents.healthConsent')}
        isChecked={hasConsent}
        onChange={(isChecked) => {
          saveHealthDataConsent(isChecked);
          if (!isChecked) remove();
        }}
      />
    </DocumentSlot>
  );
}
