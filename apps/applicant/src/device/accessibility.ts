import {
  AccessibilityInfo,
  type HostInstance,
  type NativeSyntheticEvent,
  type PressableProps,
} from 'react-native';

export function moveFocus(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** On a phone, only a hardware keyboard or a switch device focuses a button. */
export const isKeyboardFocus: (event: NativeSyntheticEvent<unknown>) => boolean = () => true;

/** The system already operates checkboxes and radio buttons from a hardware keyboard. */
export const choiceKeyboardProps: Omit<PressableProps, 'style'> = {};

/** Phones have no document; their screen readers detect the language of each text. */
export const setDocumentLanguage: (languageTag: string) => void = () => undefined;
