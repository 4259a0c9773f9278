import type { Result } from '@voter/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../components/failure-notice';
import { useAction } from '../components/use-action';
import { useHasUnsavedChanges } from '../data';
import { InlineMessage } from '../ui/inline-message';
import { FormSubmitButton } from './form-submit-button';

interface CorrectionFooterProps {
  label: string;
  missingItems: string[];
  send: () => Promise<Result<unknown, string>>;
  onSent: () => void;
}

export function CorrectionFooter({
  label,
  missingItems,
  send,
  onSent,
}: CorrectionFooterProps): ReactNode {
  const { t } = useTranslation('corrections');
  const { run, isBusy, failureCode } = useAction(send, onSent);
  const hasUnsavedChanges = useHasUnsavedChanges();
  return (
    <>
      {failureCode && <FailureNotice code={failureCode} />}
      <FormSubmitButton label={label} missingItems={missingItems} isBusy={isBusy} onSubmit={run} />
      {hasUnsavedChanges ? (
        <InlineMessage tone="warning" text={t('notSaved')} />
      ) : (
        <InlineMessage icon="smartphone" text={t('savedOnDevice')} />
      )}
    </>
  );
}
