import { useHotkeys, useLocalStorage, type HotkeyItem } from '@mantine/hooks';

/** Speech input types letters by accident, so WCAG 2.1.4 requires a way to turn shortcuts off. */
export function useShortcutSetting(): [isEnabled: boolean, setEnabled: (value: boolean) => void] {
  const [isEnabled, setEnabled] = useLocalStorage({
    key: 'back-office.shortcuts',
    defaultValue: true,
    getInitialValueInEffect: false,
  });
  return [isEnabled, setEnabled];
}

export type Shortcut = [key: string, handler: () => void];

/** Single-key shortcuts, inactive in a field and under a dialog or menu. */
export function useShortcuts(shortcuts: Shortcut[]): void {
  const [isEnabled] = useShortcutSetting();
  useHotkeys(isEnabled ? shortcuts.flatMap(buildHotkeys) : []);
}

function buildHotkeys([key, handler]: Shortcut): HotkeyItem[] {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.repeat || document.querySelector('[role=dialog], [role=menu]')) return;
    handler();
  }
  // Keyboard layouts differ in which characters need Shift.
  return [
    [key, handleKeyDown],
    [`shift+${key}`, handleKeyDown],
  ];
}
