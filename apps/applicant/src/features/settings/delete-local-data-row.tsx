import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../data';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ActionRow } from '../../ui/list-rows';

export function DeleteLocalDataRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { deleteLocalData } = useAccountActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <ActionRow
        icon="smartphone"
        label={t('deleteLocalData.label')}
        description={t('deleteLocalData.description')}
        trailingIcon={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('deleteLocalData.title')}
          message={t('deleteLocalData.message')}
          onClose={closeDialog}
        >
          <Button variant="secondary" label={t('dismiss')} onPress={closeDialog} />
          <Button variant="danger" label={t('deleteLocalData.confirm')} onPress={deleteLocalData} />
        </Dialog>
      )}
    </>
  );
}
