import { findRequestErrors, type RequestFields } from '@voter/rules';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { useDraftActions, useDraftValue } from '../../../data';
import { RequestForm } from '../../../forms/request-form';
import { useWizardTerms } from './draft-guard';

interface DraftFormProps extends PropsWithChildren {
  section: keyof RequestFields;
}

/** Edits one section of the draft. It subscribes here, so a keystroke does not render the screen. */
export function DraftForm({ section, children }: DraftFormProps): ReactNode {
  const terms = useWizardTerms();
  const fields = useDraftValue((draft) => draft?.fields);
  const { saveField } = useDraftActions();
  const findErrors = useCallback(
    (values: RequestFields) =>
      findRequestErrors({ ...values, mediaIds: {} }, terms).filter(({ path }) =>
        path.startsWith(`${section}.`),
      ),
    [section, terms],
  );
  if (!fields) return null;
  return (
    <RequestForm fields={fields} findErrors={findErrors} saveField={saveField}>
      {children}
    </RequestForm>
  );
}
