import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, type AttachmentView } from '../../data';
import { InlineMessage } from '../../ui/inline-message';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';

const appearances = {
  preparing: { tone: 'info', icon: 'clock' },
  waiting: { tone: 'info', icon: 'clock' },
  offline: { tone: 'info', icon: 'offline' },
  uploading: { tone: 'info', icon: 'upload' },
  uploaded: { tone: 'success', icon: 'success' },
  failed: { tone: 'danger', icon: 'danger' },
} as const;

/** The text is announced at each change, so it moves in coarser steps than the bar. */
const ANNOUNCED_PERCENT_STEP = 25;

interface AttachmentStatusProps {
  label: string;
  /** Null while the picked file is being prepared. */
  attachment: AttachmentView | null;
}

export function AttachmentStatus({ label, attachment }: AttachmentStatusProps): ReactNode {
  const { t } = useTranslation('documents');
  const isOnline = useIsOnline();
  const state = attachment?.state ?? 'preparing';
  const status = state === 'waiting' && !isOnline ? 'offline' : state;
  const percent = attachment?.state === 'uploading' ? Math.round(attachment.progress * 100) : 0;
  const announcedPercent = percent - (percent % ANNOUNCED_PERCENT_STEP);
  return (
    <Column gap="sm">
      <InlineMessage
        {...appearances[status]}
        text={t(`states.${status}`, { percent: announcedPercent })}
      />
      {state === 'uploading' && <ProgressBar label={label} percent={percent} />}
    </Column>
  );
}
