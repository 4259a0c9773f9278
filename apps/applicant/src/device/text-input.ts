import type { TextInputProps } from 'react-native';

/** The hints that React Native spells differently for Android, iOS and browsers. */
export const autofillHints = {
  neighborhood: { textContentType: 'sublocality' },
  city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  region: { autoComplete: 'postal-address-region', textContentType: 'addressState' },
  birthDay: { autoComplete: 'birthdate-day' },
  birthMonth: { autoComplete: 'birthdate-month' },
  birthYear: { autoComplete: 'birthdate-year' },
} satisfies Record<string, TextInputProps>;

/** Makes an input wrap and grow with its one line of text. */
export const wrappingInputProps: TextInputProps = { multiline: true, scrollEnabled: false };
