import { describeSex, sexes } from '@voter/rules';
import type { ReactNode } from 'react';
import { useLanguage } from '../../locales/use-language';
import { RadioGroup } from '../../ui/radio-group';
import { useRequestField } from '../use-request-field';
import type { RequestFieldProps } from './request-field-props';

export function SexField({ path, label, hint, warning }: RequestFieldProps): ReactNode {
  const locale = useLanguage();
  const { value, error, onChangeText } = useRequestField(path, { isLive: true });
  return (
    <RadioGroup
      label={label}
      hint={hint}
      error={error}
      warning={warning}
      options={sexes.map((sex) => ({ value: sex, label: describeSex(sex, locale) }))}
      value={value}
      onChange={onChangeText}
    />
  );
}
