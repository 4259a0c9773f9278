import {
  describeSex,
  formatCalendarDate,
  formatPhone,
  type FieldPath,
  type FieldValue,
  type Locale,
} from '@voter/rules';
import { formatCountry } from '../../locales/format';

const codeFields: readonly FieldPath[] = [
  'card.voterKey',
  'card.cic',
  'card.ocr',
  'person.populationCode',
];

export function isCodeField(path: FieldPath): boolean {
  return codeFields.includes(path);
}

export function formatField(path: FieldPath, value: FieldValue, locale: Locale): string {
  if (value === null) return '—';
  const text = String(value);
  switch (path) {
    case 'card.birthDate':
      return formatCalendarDate(text, locale);
    case 'card.sex':
      return describeSex(text, locale);
    case 'person.phone':
      return formatPhone(text);
    case 'person.residenceCountry':
    case 'address.country':
      return formatCountry(text, locale);
    default:
      return text;
  }
}
