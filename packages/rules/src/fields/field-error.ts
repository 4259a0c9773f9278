import type { FieldPath, Target } from '../vocabulary';

export type FieldErrorCode =
  | 'required'
  /** `count` is the maximum length. */
  | 'too_long'
  /** For these four, `count` is the number to add or remove. */
  | 'digits_missing'
  | 'digits_extra'
  | 'characters_missing'
  | 'characters_extra'
  /** For these three, `count` is the 1-based position of the first wrong character. */
  | 'letter_expected'
  | 'digit_expected'
  | 'wrong_character'
  | 'digits_only'
  | 'letters_required'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'invalid_year'
  | 'invalid_choice'
  | 'invalid_email'
  | 'invalid_phone'
  | 'country_code_missing'
  | 'unknown_country'
  | 'underage'
  | 'card_expired'
  | 'must_be_abroad'
  | 'must_be_mexico';

export interface ValueError {
  code: FieldErrorCode;
  count?: number;
}

/** An error blocks submission; compare `FieldWarning`. */
export interface FieldError extends ValueError {
  path: Target;
}

export function collectErrors(results: [FieldPath, ValueError | null][]): FieldError[] {
  return results.flatMap(([path, error]) => (error ? [{ path, ...error }] : []));
}
