import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAction } from '../../components/use-action';
import { useAccountActions } from '../../data';
import { ActionRow } from '../../ui/list-rows';

export function ExportAccountRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { run, isBusy, failureCode } = useAction(useAccountActions().exportAccount);
  return (
    <>
      <ActionRow
        icon="download"
        label={t('exportAccount.label')}
        description={isBusy ? t('common:loading') : t('exportAccount.description')}
        trailingIcon={null}
        onPress={run}
      />
      {failureCode && <FailureNotice code={failureCode} />}
    </>
  );
}
