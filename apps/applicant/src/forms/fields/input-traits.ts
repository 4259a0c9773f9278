import type { FieldPath } from '@voter/rules';
import type { TextInputProps } from 'react-native';
import { autofillHints } from '../../device/text-input';

const verbatim: TextInputProps = { autoComplete: 'off', autoCorrect: false, spellCheck: false };
const capitals: TextInputProps = { ...verbatim, autoCapitalize: 'characters' };
const words: TextInputProps = { ...verbatim, autoCapitalize: 'words' };
const digits: TextInputProps = { ...verbatim, inputMode: 'numeric' };

const traitsByPath: Partial<Record<FieldPath, TextInputProps>> = {
  // No autofill: a saved name has the given names first, unlike the card.
  'card.fullName': capitals,
  'card.voterKey': capitals,
  'card.cic': digits,
  'card.ocr': digits,
  'card.validityYear': digits,
  'person.populationCode': capitals,
  'person.email': {
    ...verbatim,
    autoCapitalize: 'none',
    autoComplete: 'email',
    inputMode: 'email',
  },
  'person.phone': { autoComplete: 'tel', inputMode: 'tel' },
  'address.street': { ...words, autoComplete: 'address-line1' },
  'address.number': capitals,
  'address.unit': { ...words, autoComplete: 'address-line2' },
  'address.neighborhood': { ...words, ...autofillHints.neighborhood },
  'address.city': { ...words, ...autofillHints.city },
  'address.region': { ...words, ...autofillHints.region },
  'address.postalCode': { ...capitals, autoComplete: 'postal-code' },
};

/** The most frequent countries whose postal codes need no letters. */
const numericPostalCountries = ['DE', 'ES', 'FR', 'MX', 'US'];

/** Gives the keypad, capitalization and autofill hint of a field. */
export function getInputTraits(path: FieldPath, addressCountry: string): TextInputProps {
  const isNumeric =
    path === 'address.postalCode' && numericPostalCountries.includes(addressCountry);
  return { ...traitsByPath[path], ...(isNumeric && { inputMode: 'numeric' }) };
}

export function getReturnKeyProps(focusNext: (() => void) | undefined): TextInputProps {
  return focusNext
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext }
    : { enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' };
}
