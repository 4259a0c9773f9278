import { Group, Text } from '@mantine/core';
import type { Target } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useMutation } from '../../../data/use-mutation';
import { notifyFailure } from '../../../ui/notify';
import { ShortcutButton } from '../../../ui/shortcut-button';
import { useOpenCase } from '../case-context';
import type { LoadState } from '../evidence/use-evidence';
import { isHeldByCaller } from '../use-claim-renewal';
import { AcceptDialog } from './accept-dialog';
import type { DialogAction } from './action-dialog';
import { ExtendDialog } from './extend-dialog';
import { ObserveDialog } from './observe-dialog';
import { RejectDialog } from './reject-dialog';
import { UnlockDialog } from './unlock-dialog';
import { useCaseAction, type CaseAction } from './use-case-action';
import { WithdrawDialog } from './withdraw-dialog';

/** In display order. A key means the same in both languages. */
const buttons: { action: CaseAction; variant: string; shortcut: string }[] = [
  { action: 'release', variant: 'subtle', shortcut: 'L' },
  { action: 'unlock', variant: 'subtle', shortcut: 'D' },
  { action: 'withdraw', variant: 'default', shortcut: 'W' },
  { action: 'extend', variant: 'default', shortcut: 'E' },
  { action: 'revoke', variant: 'default', shortcut: 'R' },
  { action: 'reject', variant: 'default', shortcut: 'R' },
  { action: 'observe', variant: 'default', shortcut: 'O' },
  { action: 'accept', variant: 'filled', shortcut: 'A' },
  { action: 'claim', variant: 'filled', shortcut: 'T' },
];

interface DecisionBarProps {
  documentsState: LoadState;
  /** The evidence on screen, which a new observation starts with. */
  target: Target | null;
}

export function DecisionBar({ documentsState, target }: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const { request } = useOpenCase();
  const performAction = useCaseAction();
  const mutation = useMutation();
  const [dialogAction, setDialogAction] = useState<DialogAction | null>(null);
  const actions = request.actions.filter(
    (action) => action !== 'claim' || !isHeldByCaller(request),
  );

  async function startAction(action: CaseAction): Promise<void> {
    if (action !== 'claim' && action !== 'release') {
      setDialogAction(action);
      return;
    }
    const result = await mutation.run(() =>
      performAction(action, (params) =>
        callService(`POST /review/requests/:id/${action}`, { params, body: {} }),
      ),
    );
    if (!result.ok) notifyFailure(result.failure);
  }

  function renderDialog(action: DialogAction): ReactNode {
    const controls = { action, performAction, onClose: () => setDialogAction(null) };
    switch (action) {
      case 'accept':
        return <AcceptDialog {...controls} isBlocked={documentsState !== 'ready'} />;
      case 'observe':
        return <ObserveDialog {...controls} initialTarget={target} />;
      case 'reject':
      case 'revoke':
        return <RejectDialog {...controls} />;
      case 'unlock':
        return <UnlockDialog {...controls} />;
      case 'extend':
        return <ExtendDialog {...controls} />;
      case 'withdraw':
        return <WithdrawDialog {...controls} />;
    }
  }

  return (
    <>
      <Group
        component="section"
        aria-label={t('decisions.title')}
        gap="xs"
        px="var(--page-margin)"
        py="xs"
        mih={52}
      >
        <DecisionStatus documentsState={documentsState} />
        {buttons
          .filter(({ action }) => actions.includes(action))
          .map(({ action, ...buttonProps }) => (
            <ShortcutButton
              key={action}
              {...buttonProps}
              disabled={mutation.isPending || (action === 'accept' && documentsState !== 'ready')}
              onClick={() => void startAction(action)}
            >
              {t(`decisions.actions.${action}`)}
            </ShortcutButton>
          ))}
      </Group>
      {dialogAction && renderDialog(dialogAction)}
    </>
  );
}

function DecisionStatus({ documentsState }: { documentsState: LoadState }): ReactNode {
  const { t } = useTranslation();
  const { request } = useOpenCase();
  const isHolder = isHeldByCaller(request);
  const isBlocked = isHolder && documentsState === 'failed';

  function describeStatus(): string {
    if (isHolder) return t(`decisions.held.${documentsState}`);
    if (request.claim) return t('decisions.heldByOther', { name: request.claim.staffName });
    if (request.actions.includes('claim')) return t('decisions.unclaimed');
    return t(request.status === 'observed' ? 'decisions.waiting' : 'decisions.closed');
  }

  return (
    <Text role="status" flex={1} c={isBlocked ? 'danger' : 'dimmed'} fw={isBlocked ? 700 : 400}>
      {describeStatus()}
    </Text>
  );
}
