import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../../data/use-mutation';
import { Dialog, type DialogProps } from '../../../ui/dialog';
import { useOpenCase } from '../case-context';
import type { CaseAction, PerformAction, SendAction } from './use-case-action';

export type DialogAction = Exclude<CaseAction, 'claim' | 'release'>;

/** What the decision bar gives each of its dialogs. */
export interface ActionControls {
  action: DialogAction;
  performAction: PerformAction;
  onClose: () => void;
}

interface ActionDialogProps
  extends
    ActionControls,
    Pick<
      DialogProps,
      'confirmsOnEnter' | 'isDestructive' | 'isConfirmDisabled' | 'width' | 'children'
    > {
  send: SendAction;
  onSuccess?: () => void;
}

export function ActionDialog(props: ActionDialogProps): ReactNode {
  const { action, performAction, send, onSuccess, ...dialogProps } = props;
  const { t } = useTranslation();
  const { request } = useOpenCase();
  const mutation = useMutation();

  async function confirmAction(): Promise<void> {
    const result = await mutation.run(() => performAction(action, send));
    if (!result.ok) return;
    onSuccess?.();
    props.onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      title={t(`decisions.titles.${action}`, { folio: request.folio })}
      confirmLabel={t(`decisions.confirm.${action}`)}
      isConfirmDisabled={!request.actions.includes(action) || props.isConfirmDisabled}
      mutation={mutation}
      onConfirm={() => void confirmAction()}
    />
  );
}
