import { findCardErrors } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Helplines } from '../../components/official-channels';
import { tidyDraftFields, useCardReading, useDraftActions, useDraftValue } from '../../data';
import { sectionPaths } from '../../forms/field-paths';
import { FormSubmitButton } from '../../forms/form-submit-button';
import { RequestFieldList } from '../../forms/request-field-list';
import { Notice } from '../../ui/notice';
import { CardReadingNotice } from './card-reading-notice';
import { DraftForm } from './wizard/draft-form';
import { useWizardTerms } from './wizard/draft-guard';
import { StepScreen } from './wizard/step-screen';
import { useStepNavigation } from './wizard/use-step-navigation';

export function CardDetailsScreen(): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const { goForward } = useStepNavigation();
  const { confirmCard } = useDraftActions();
  const reading = useCardReading();

  const confirmAndContinue = (): void => {
    confirmCard();
    goForward();
  };

  return (
    <DraftForm section="card">
      <StepScreen
        title={t('cardDetails.title')}
        footer={<FormSubmitButton label={t('common:next')} onSubmit={confirmAndContinue} />}
      >
        <CardReadingNotice reading={reading} />
        <RequestFieldList paths={sectionPaths.card} unsureFields={reading.unsure} />
        <ExpiredCardHelp />
      </StepScreen>
    </DraftForm>
  );
}

/** Typing cannot fix an expired card, so the screen offers a way forward. */
function ExpiredCardHelp(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { election } = useWizardTerms();
  const isExpired = useDraftValue(
    (draft) =>
      draft &&
      findCardErrors(tidyDraftFields(draft.fields).card, election).some(
        ({ code }) => code === 'card_expired',
      ),
  );
  if (!isExpired) return null;
  return (
    <Notice
      tone="danger"
      title={t('cardDetails.expired.title')}
      message={t('cardDetails.expired.message', { year: election.minValidityYear })}
    >
      <Helplines election={election} />
    </Notice>
  );
}
