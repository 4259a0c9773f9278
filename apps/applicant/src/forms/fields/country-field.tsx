import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../locales/country-names';
import { useLanguage } from '../../locales/use-language';
import { Field, getDescriptionProps } from '../../ui/field';
import { SelectBox } from '../../ui/text-field';
import { useRequestField } from '../use-request-field';
import { CountryPicker } from './country-picker';
import type { RequestFieldProps } from './request-field-props';

export function CountryField({ path, label }: RequestFieldProps): ReactNode {
  const { t } = useTranslation('fields');
  const locale = useLanguage();
  const id = useId();
  const [isPicking, setIsPicking] = useState(false);
  const { value, error, warning, onChangeText } = useRequestField(path, { isLive: true });
  const field = { label, error, warning };
  return (
    <Field id={id} {...field}>
      <SelectBox
        label={label}
        value={value ? getCountryName(value, locale) : t('country.choose')}
        isEmpty={!value}
        isInvalid={Boolean(error)}
        onPress={() => setIsPicking(true)}
        {...getDescriptionProps(id, field)}
      />
      {isPicking && (
        <CountryPicker
          title={label}
          selectedCountry={value}
          onSelect={onChangeText}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
