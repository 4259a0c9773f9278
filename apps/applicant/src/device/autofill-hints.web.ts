export const autofillHints = {
  neighborhood: { autoComplete: 'address-level3' },
  city: { autoComplete: 'address-level2' },
  region: { autoComplete: 'address-level1' },
  birthDay: { autoComplete: 'bday-day' },
  birthMonth: { autoComplete: 'bday-month' },
  birthYear: { autoComplete: 'bday-year' },
};
