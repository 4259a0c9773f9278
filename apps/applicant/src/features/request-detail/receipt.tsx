import type { VoterRequest } from '@voter/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { FolioCertificate } from '../../components/folio-certificate';
import { useAction } from '../../components/use-action';
import { useRequestActions } from '../../data';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';

export function Receipt({ request }: { request: VoterRequest }): ReactNode {
  const { t } = useTranslation('requestDetail');
  const { run, isBusy, failureCode } = useAction(useRequestActions(request).shareReceipt);
  return (
    <Column gap="md">
      <FolioCertificate folio={request.folio} />
      <Button
        variant="secondary"
        icon="download"
        label={t('downloadReceipt')}
        isBusy={isBusy}
        onPress={run}
      />
      {failureCode && <FailureNotice code={failureCode} />}
    </Column>
  );
}
