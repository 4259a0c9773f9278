import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../data';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ActionRow } from '../../ui/list-rows';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { hasUnsentWork, canDeleteDraft, signOut } = useAccountActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <ActionRow
        icon="signOut"
        label={t('signOut.label')}
        trailingIcon={null}
        onPress={hasUnsentWork ? () => setIsDialogOpen(true) : () => signOut({ keepDraft: false })}
      />
      {isDialogOpen && (
        <Dialog title={t('signOut.title')} message={t('signOut.message')} onClose={closeDialog}>
          <Button label={t('signOut.keepDraft')} onPress={() => signOut({ keepDraft: true })} />
          {canDeleteDraft && (
            <Button
              variant="secondary"
              label={t('signOut.deleteDraft')}
              onPress={() => signOut({ keepDraft: false })}
            />
          )}
          <Button variant="link" label={t('dismiss')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
