export const autofillHints = {
  neighborhood: { autoComplete: 'address-level3' },
  city: { autoComplete: 'address-level2' },
  region: { autoComplete: 'address-level1' },
  birthDay: { autoComplete: 'bday-day' },
  birthMonth: { autoComplete: 'bday-month' },
  birthYear: { autoComplete: 'bday-year' },
};

/** react-native-web ignores `submitBehavior`, and needs `blurOnSubmit` to submit on Enter. */
export const wrappingInputProps = {
  multiline: true,
  blurOnSubmit: true,
  style: { fieldSizing: 'content' },
};
