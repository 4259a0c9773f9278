import { useNavigation } from '@react-navigation/native';
import type { VoterRequest } from '@voter/contract';
import { blocksErasure, formatCalendarDate } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAction } from '../../components/use-action';
import { useAccountActions, useNow, useRequests } from '../../data';
import { useLanguage } from '../../locales/use-language';
import type { Navigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Band } from '../../ui/frames';
import { ActionRow } from '../../ui/list-rows';
import { Text } from '../../ui/text';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation('settings');
  const requests = useRequests().data ?? [];
  const now = useNow();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const blockingRequest = requests.find((request) =>
    blocksErasure({ request, election: request, now }),
  );
  return (
    <>
      <ActionRow
        icon="trash"
        label={t('deleteAccount.label')}
        trailingIcon={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && blockingRequest && (
        <BlockedDialog requestId={blockingRequest.id} onClose={closeDialog} />
      )}
      {isDialogOpen && !blockingRequest && (
        <ConfirmationDialog requests={requests} onClose={closeDialog} />
      )}
    </>
  );
}

function BlockedDialog({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['settings', 'requestDetail']);
  const navigation = useNavigation<Navigation>();

  function showRequest(): void {
    onClose();
    navigation.navigate('RequestDetail', { id: requestId });
  }

  return (
    <Dialog
      title={t('deleteAccount.blocked.title')}
      message={t('deleteAccount.blocked.message')}
      onClose={onClose}
    >
      <Button label={t('requestDetail:viewRequest')} onPress={showRequest} />
      <Button variant="secondary" label={t('dismiss')} onPress={onClose} />
    </Dialog>
  );
}

function ConfirmationDialog({
  requests,
  onClose,
}: {
  requests: VoterRequest[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('settings');
  const locale = useLanguage();
  const { run, isBusy, failureCode } = useAction(useAccountActions().deleteAccount);
  return (
    <Dialog title={t('deleteAccount.title')} message={t('deleteAccount.message')} onClose={onClose}>
      {requests.length > 0 && (
        <Band>
          <Text variant="hint" color="text">
            {t('deleteAccount.retained')}
          </Text>
          {requests.map(({ folio, retentionDate }) => (
            <Text key={folio} variant="caption">
              {t('deleteAccount.retainedUntil', {
                folio,
                date: formatCalendarDate(retentionDate, locale),
              })}
            </Text>
          ))}
        </Band>
      )}
      {failureCode && <FailureNotice code={failureCode} />}
      <Button variant="secondary" label={t('dismiss')} onPress={onClose} />
      <Button variant="danger" label={t('deleteAccount.confirm')} isBusy={isBusy} onPress={run} />
    </Dialog>
  );
}
