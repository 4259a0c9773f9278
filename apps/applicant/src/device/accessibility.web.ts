import type { FocusEvent, KeyboardEvent } from 'react';

const arrowOffsets: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

export function moveFocus(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

export function isKeyboardFocus(event: FocusEvent): boolean {
  return event.target.matches(':focus-visible');
}

/** react-native-web handles only Enter; ARIA also expects Space and, in a radio group, the arrows. */
export const choiceKeyboardProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const choice = findChoiceForKey(event.currentTarget, event.key);
    if (!choice) return;
    event.preventDefault();
    choice.focus();
    choice.click();
  },
};

export function setDocumentLanguage(languageTag: string): void {
  document.documentElement.lang = languageTag;
}

function findChoiceForKey(current: HTMLElement, key: string): HTMLElement | undefined {
  if (key === ' ') return current;
  const offset = arrowOffsets[key];
  const group = current.closest('[role=radiogroup]');
  if (!offset || !group) return undefined;
  const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])')];
  return radios.at((radios.indexOf(current) + offset) % radios.length);
}
