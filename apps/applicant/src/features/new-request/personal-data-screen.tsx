import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardReading, useDraftActions, type DraftFields } from '../../data';
import { sectionPaths } from '../../forms/field-paths';
import { FormSubmitButton } from '../../forms/form-submit-button';
import { RequestFieldList } from '../../forms/request-field-list';
import { DraftForm } from './wizard/draft-form';
import { StepScreen } from './wizard/step-screen';
import { useStepNavigation } from './wizard/use-step-navigation';

export function PersonalDataScreen(): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const { goForward } = useStepNavigation();
  const { saveField } = useDraftActions();
  const { unsure } = useCardReading();

  const continueToAddress = ({ person, address }: DraftFields): void => {
    // Pins the calling code, so that a later change of residence cannot alter the confirmed number.
    saveField('person.phoneCountry', person.phoneCountry || person.residenceCountry);
    const isAddressUnstarted = !address.street && !address.city;
    if (isAddressUnstarted) saveField('address.country', person.residenceCountry);
    goForward();
  };

  return (
    <DraftForm section="person">
      <StepScreen
        title={t('person.title')}
        introduction={t('person.introduction')}
        footer={<FormSubmitButton label={t('common:next')} onSubmit={continueToAddress} />}
      >
        <RequestFieldList paths={sectionPaths.person} unsureFields={unsure} />
      </StepScreen>
    </DraftForm>
  );
}
