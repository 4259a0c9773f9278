import { isAbroad } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAction } from '../../components/use-action';
import { useDraftActions, useDraftValue } from '../../data';
import { sectionPaths } from '../../forms/field-paths';
import { FormSubmitButton } from '../../forms/form-submit-button';
import { RequestFieldList } from '../../forms/request-field-list';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { Column } from '../../ui/layout';
import { DraftForm } from './wizard/draft-form';
import { useWizardTerms } from './wizard/draft-guard';
import { StepScreen } from './wizard/step-screen';
import { useStepNavigation } from './wizard/use-step-navigation';

export function AddressScreen(): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const { modality } = useWizardTerms();
  const { goForward } = useStepNavigation();
  return (
    <DraftForm section="address">
      <StepScreen
        title={isAbroad(modality) ? t('address.title.abroad') : t('address.title.domestic')}
        introduction={t('address.introduction')}
        footer={<FormSubmitButton label={t('common:next')} onSubmit={goForward} />}
      >
        <LocationButton />
        <RequestFieldList paths={sectionPaths.address} />
      </StepScreen>
    </DraftForm>
  );
}

function LocationButton(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { fillFromLocation } = useDraftActions();
  const { run, isBusy, failureCode } = useAction(fillFromLocation);
  const isLocated = useDraftValue((draft) => typeof draft?.fields.address.lat === 'number');
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="location"
        label={t('address.useLocation')}
        isBusy={isBusy}
        onPress={run}
      />
      {isLocated ? (
        <InlineMessage tone="success" text={t('address.locationFilled')} />
      ) : (
        <InlineMessage icon="lock" text={t('address.locationReason')} />
      )}
      {failureCode && (
        <FailureNotice
          code={failureCode === 'location_denied' ? failureCode : 'location_unavailable'}
        />
      )}
    </Column>
  );
}
