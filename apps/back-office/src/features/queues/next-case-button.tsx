import type { QueueName } from '@voter/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutButton } from '../../ui/shortcut-button';
import { useNextCase } from '../../ui/use-next-case';

/** With `queue`, it and the decisions that follow take cases from that queue only. */
export function NextCaseButton({ queue }: { queue?: QueueName }): ReactNode {
  const { t } = useTranslation();
  const { openNextCase } = useNextCase(queue ?? null);
  const [isPending, setPending] = useState(false);

  async function handleClick(): Promise<void> {
    setPending(true);
    await openNextCase();
    setPending(false);
  }

  const appearance = queue
    ? { shortcut: 'C', variant: 'subtle', size: 'compact-sm' }
    : { shortcut: 'N', size: 'md' };
  return (
    <ShortcutButton {...appearance} loading={isPending} onClick={() => void handleClick()}>
      {t(queue ? 'queues.workQueue' : 'queues.nextCase')}
    </ShortcutButton>
  );
}
