import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { DraftFields } from '../data';
import { GuardedButton } from '../ui/guarded-button';
import { useFieldLabels } from './use-field-labels';
import { useFormValue } from './use-form-value';
import { useInvalidPaths } from './use-invalid-paths';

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
  const getLabel = useFieldLabels(useFormValue('address.country'));
  const invalidLabels = useInvalidPaths().map(getLabel);
  return (
    <GuardedButton
      {...props}
      missingItems={[...new Set([...invalidLabels, ...missingItems])]}
      onPress={handleSubmit(onSubmit)}
    />
  );
}
