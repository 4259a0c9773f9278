import type { ValueError } from './field-error';

/** Removes invisible characters and extra spaces. Case, accents and script stay as typed. */
export function tidyText(text: string): string {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function tidyOptionalText(text: string | null | undefined): string | null {
  return tidyText(text ?? '') || null;
}

/** Like `tidyOptionalText`, but keeps line breaks. */
export function tidyNote(text: string | null | undefined): string | null {
  return (text ?? '').split('\n').map(tidyText).join('\n').trim() || null;
}

/** Upper-cases a code, converts full-width characters and removes spaces and separators. */
export function tidyCode(text: string): string {
  return tidyText(text)
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\u2212._,/]/gu, '')
    .toUpperCase();
}

/** Gives a key for comparing text regardless of case, accents and punctuation. */
export function foldText(text: string): string {
  return tidyText(text)
    .replace(/['’`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Like `foldText`, and also independent of word order. */
export function foldName(fullName: string): string {
  return foldText(fullName).split(' ').sort().join(' ');
}

export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

export function checkText(text: string | null, { isRequired = true } = {}): ValueError | null {
  if (!text) return isRequired ? { code: 'required' } : null;
  return text.length > MAX_TEXT_LENGTH ? { code: 'too_long', count: MAX_TEXT_LENGTH } : null;
}
