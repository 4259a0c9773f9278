import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { KeyHint } from './key-hint';
import { useShortcutSetting, useShortcuts } from './use-shortcuts';

interface ShortcutButtonProps extends ButtonProps {
  shortcut: string;
  onClick: () => void;
  children: string;
}

export function ShortcutButton({ shortcut, ...props }: ShortcutButtonProps): ReactNode {
  const [isEnabled] = useShortcutSetting();
  useShortcuts(props.disabled || props.loading ? [] : [[shortcut, props.onClick]]);
  if (!isEnabled) return <Button {...props} />;
  return (
    <Button {...props} aria-keyshortcuts={shortcut} rightSection={<KeyHint keys={shortcut} />} />
  );
}
