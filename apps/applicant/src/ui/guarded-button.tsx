import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { InlineMessage } from './inline-message';
import { Column } from './layout';

interface GuardedButtonProps extends Omit<ComponentProps<typeof Button>, 'isDisabled'> {
  /** The names of the fields or documents that block the action. */
  missingItems?: string[];
  /** A whole sentence that says why the action is blocked, when nothing is missing. */
  blockedReason?: string;
}

/** A button that can be disabled only by saying why. */
export function GuardedButton({
  missingItems = [],
  blockedReason,
  ...props
}: GuardedButtonProps): ReactNode {
  const { t } = useTranslation();
  const reason =
    missingItems.length > 0 ? t('missing', { items: missingItems.join(', ') }) : blockedReason;
  return (
    <Column gap="md">
      {reason ? <InlineMessage text={reason} /> : null}
      <Button {...props} isDisabled={Boolean(reason)} />
    </Column>
  );
}
