import { getCallingCode } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectBox } from '../../ui/text-field';
import { useFormValue } from '../use-form-value';
import { useRequestField } from '../use-request-field';
import { CountryPicker } from './country-picker';
import type { RequestFieldProps } from './request-field-props';
import { TypedField } from './typed-field';

export function PhoneField(props: RequestFieldProps): ReactNode {
  const hasOwnCallingCode = useFormValue('person.phone').includes('+');
  return <TypedField {...props} prefix={!hasOwnCallingCode && <CallingCodeSelect />} />;
}

function CallingCodeSelect(): ReactNode {
  const { t } = useTranslation('fields');
  const [isPicking, setIsPicking] = useState(false);
  const { value, onChangeText } = useRequestField('person.phoneCountry');
  const residenceCountry = useFormValue('person.residenceCountry');
  const dialingCountry = value || residenceCountry;
  const callingCode = getCallingCode(dialingCountry);
  return (
    <>
      <SelectBox
        label={t('callingCode')}
        value={callingCode ?? '+'}
        isEmpty={!callingCode}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CountryPicker
          title={t('callingCode')}
          selectedCountry={dialingCountry}
          showsCallingCodes
          onSelect={onChangeText}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
