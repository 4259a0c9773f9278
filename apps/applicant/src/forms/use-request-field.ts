import { findWarnings, type FieldPath } from '@voter/rules';
import { use, useState } from 'react';
import { useController, useWatch, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { tidyDraftFields, type DraftFieldPath, type DraftFields } from '../data';
import { SaveFieldContext } from './request-form';

/** The fields whose validity changes with another field's value. */
const dependentPaths: Partial<Record<DraftFieldPath, FieldPath[]>> = {
  'person.residenceCountry': ['person.phone'],
  'person.phoneCountry': ['person.phone'],
  'address.country': ['address.region', 'address.postalCode', 'address.neighborhood'],
};

interface RequestFieldState {
  value: string;
  error: string | undefined;
  warning: string | undefined;
  onChangeText: (value: string) => void;
  onBlur: () => void;
  ref: RefCallBack;
}

/**
 * Binds one input to the `RequestForm`. An empty field that was never visited has no message.
 * While the person types, only a field with `isLive` gains one, which counts a code's characters.
 */
export function useRequestField(path: DraftFieldPath, { isLive = false } = {}): RequestFieldState {
  const { t } = useTranslation('fields');
  const saveField = use(SaveFieldContext);
  const [isMessageDeferred, setIsMessageDeferred] = useState(false);
  const { field, fieldState } = useController<DraftFields, DraftFieldPath>({
    name: path,
    rules: { deps: dependentPaths[path] },
  });
  const warningCode = useWatch({
    compute: (values: DraftFields) =>
      findWarnings(tidyDraftFields(values)).find((warning) => warning.path === path)?.code ?? null,
  });

  const showsMessage = !isMessageDeferred && (fieldState.isTouched || field.value !== '');
  const error = showsMessage ? fieldState.error?.message : undefined;
  const warning = showsMessage && warningCode ? t(`warnings.${warningCode}`) : undefined;
  return {
    value: field.value,
    error,
    warning,
    ref: field.ref,
    onChangeText: (value) => {
      if (!isLive && !error && !warning) setIsMessageDeferred(true);
      field.onChange(value);
      saveField(path, value);
    },
    onBlur: () => {
      setIsMessageDeferred(false);
      field.onBlur();
    },
  };
}
