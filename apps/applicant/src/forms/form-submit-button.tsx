import type { ReactNode } from 'react';
import { get, useFormContext, useFormState } from 'react-hook-form';
import type { DraftFields } from '../data';
import { GuardedButton } from '../ui/guarded-button';
import { orderedPaths } from './field-paths';
import { useFieldLabels } from './use-field-labels';
import { useFormValue } from './use-form-value';

interface FormSubmitButtonProps {
  label: string;
  onSubmit: (fields: DraftFields) => unknown;
  /** The names of whatever else blocks the form, such as a document. */
  missingItems?: string[];
  isBusy?: boolean;
}

/** Stays disabled, and names the fields at fault, until the enclosing `RequestForm` is valid. */
export function FormSubmitButton({
  onSubmit,
  missingItems = [],
  ...props
}: FormSubmitButtonProps): ReactNode {
  const { handleSubmit } = useFormContext<DraftFields>();
  const { errors } = useFormState<DraftFields>();
  const getLabel = useFieldLabels(useFormValue('address.country'));
  const invalidLabels = orderedPaths.filter((path) => get(errors, path)).map(getLabel);
  return (
    <GuardedButton
      {...props}
      missingItems={[...new Set([...invalidLabels, ...missingItems])]}
      onPress={handleSubmit(onSubmit)}
    />
  );
}
