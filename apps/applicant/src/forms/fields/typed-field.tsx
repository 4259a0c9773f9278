import { isCodeField } from '@voter/rules';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/text-field';
import { useFormValue } from '../use-form-value';
import { useRequestField } from '../use-request-field';
import { getInputTraits, getReturnKeyProps } from './input-traits';
import type { RequestFieldProps } from './request-field-props';

interface TypedFieldProps extends RequestFieldProps {
  prefix?: ReactNode;
}

export function TypedField({ path, warning, focusNext, ...props }: TypedFieldProps): ReactNode {
  const isCode = isCodeField(path) || path === 'card.validityYear';
  const field = useRequestField(path, { isLive: isCode });
  const addressCountry = useFormValue('address.country');
  return (
    <TextField
      {...props}
      {...field}
      {...getInputTraits(path, addressCountry)}
      {...getReturnKeyProps(focusNext)}
      isCode={isCode}
      wraps={path === 'card.fullName'}
      warning={warning ?? field.warning}
    />
  );
}
