import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { fieldPaths, type FieldError, type RequestFields } from '@voter/rules';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
// Metro cannot drop the 60 locales that `zod` and `zod/mini` export; this entry has only one.
import { custom } from 'zod/v3';
import { tidyDraftFields, type DraftFieldPath, type DraftFields } from '../data';

const inputPaths = [...fieldPaths, 'person.phoneCountry'] as const;

type SaveField = (path: DraftFieldPath, value: string) => void;
export const SaveFieldContext = createContext<SaveField>(() => undefined);

interface RequestFormProps extends PropsWithChildren {
  /** The stored values. The form follows them, since a card reading or another tab may write too. */
  fields: DraftFields;
  /** Calls the rules on tidy values. Memoize it: a new function validates the whole form again. */
  findErrors: (fields: RequestFields) => FieldError[];
  saveField: SaveField;
}

/** Provides values and live validation to `RequestFieldList` and `FormSubmitButton`. */
export function RequestForm({
  fields,
  findErrors,
  saveField,
  children,
}: RequestFormProps): ReactNode {
  const { t } = useTranslation('fields');
  const resolver = useMemo(() => {
    const schema = custom<DraftFields>().superRefine((values, context) => {
      for (const { path, code, count = 0 } of findErrors(tidyDraftFields(values))) {
        const message = t(`errors.${code}`, { count });
        context.addIssue({ code: 'custom', path: path.split('.'), message });
      }
    });
    return standardSchemaResolver(schema);
  }, [findErrors, t]);
  const form = useForm({ defaultValues: fields, mode: 'onChange', resolver });
  const { getValues, setValue, trigger } = form;

  useEffect(() => void trigger(), [resolver, trigger]);

  // The `values` option would reset, and so re-render, every field after each saved keystroke.
  useEffect(() => {
    const changedPaths = inputPaths.filter((path) => getValues(path) !== get(fields, path));
    for (const path of changedPaths) setValue(path, String(get(fields, path)));
    if (changedPaths.length > 0) void trigger();
  }, [fields, getValues, setValue, trigger]);

  return (
    <SaveFieldContext value={saveField}>
      <FormProvider {...form}>{children}</FormProvider>
    </SaveFieldContext>
  );
}
