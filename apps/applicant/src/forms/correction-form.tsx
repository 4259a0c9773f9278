import type { VoterRequest } from '@voter/contract';
import { findIntroducedErrors, type RequestFields } from '@voter/rules';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { useCorrection, useElection } from '../data';
import { RequestForm } from './request-form';

/** Edits a submitted request. It subscribes here, so a keystroke does not render the screen. */
export function CorrectionForm({
  request,
  children,
}: PropsWithChildren<{ request: VoterRequest }>): ReactNode {
  const election = useElection().data;
  const { fields, saveField } = useCorrection(request);

  const findErrors = useCallback(
    (values: RequestFields) => {
      // The app knows only the current election's terms. The service checks against any other.
      if (election?.id !== request.electionId) return [];
      const context = { election, modality: request.modality };
      return findIntroducedErrors(
        { ...request, mediaIds: {} },
        { ...values, mediaIds: {} },
        context,
      );
    },
    [election, request],
  );

  return (
    <RequestForm fields={fields} findErrors={findErrors} saveField={saveField}>
      {children}
    </RequestForm>
  );
}
