import type { ValueError } from './field-error';
import { MAX_TEXT_LENGTH } from './text';

export const MIN_PASSWORD_LENGTH = 15;
/** The digit count of an e-mailed code and of an authenticator code. */
export const ONE_TIME_CODE_LENGTH = 6;

/** Makes a password independent of the keyboard's Unicode form and of a space that it appends. */
export function tidyPassword(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Length is the only rule, counted in code points. `password` must be tidy. */
export function checkPassword(password: string): ValueError | null {
  const { length } = Array.from(password);
  if (length === 0) return { code: 'required' };
  if (length < MIN_PASSWORD_LENGTH) {
    return { code: 'characters_missing', count: MIN_PASSWORD_LENGTH - length };
  }
  return length > MAX_TEXT_LENGTH ? { code: 'too_long', count: MAX_TEXT_LENGTH } : null;
}

/** `code` must be tidy. */
export function isOneTimeCode(code: string): boolean {
  return code.length === ONE_TIME_CODE_LENGTH && /^\d+$/.test(code);
}
