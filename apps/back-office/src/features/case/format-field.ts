import { formatFieldValue, type FieldPath, type FieldValue, type Locale } from '@voter/rules';
import { formatCountry } from '../../locales/format';

export function formatField(path: FieldPath, value: FieldValue, locale: Locale): string {
  return value === null ? '—' : formatFieldValue(path, String(value), locale, formatCountry);
}
