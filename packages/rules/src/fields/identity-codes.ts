import { isCalendarDate } from './calendar-date';
import type { ValueError } from './field-error';
import { tidyCode } from './text';

export const CIC_LENGTH = 9;
export const OCR_LENGTH = 13;

/** One symbol per position: A is a letter, 9 is a digit and * is either. */
export const VOTER_KEY_MASK = 'AAAAAA99999999A***';
export const POPULATION_CODE_MASK = 'AAAA999999AAAAAA*9';

/** NE stands for born abroad. */
export const populationCodeStates =
  'AS BC BS CC CH CL CM CS DF DG GR GT HG JC MC MN MS NE NL NT OC PL QR QT SL SP SR TC TL TS VZ YN ZS'.split(
    ' ',
  );

const CHECK_DIGIT_ALPHABET = '0123456789ABCDEFGHIJKLMNÑOPQRSTUVWXYZ';

/** Both the voter key and the CURP print X for the Ñ of a name. */
export function tidyIdentityCode(text: string): string {
  return tidyCode(text).replace(/Ñ/g, 'X');
}

export function checkDigits(digits: string, expectedLength: number): ValueError | null {
  if (!digits) return { code: 'required' };
  if (/\D/.test(digits)) return { code: 'digits_only' };
  const lengthDifference = digits.length - expectedLength;
  if (lengthDifference === 0) return null;
  return {
    code: lengthDifference < 0 ? 'digits_missing' : 'digits_extra',
    count: Math.abs(lengthDifference),
  };
}

export function checkVoterKey(voterKey: string): ValueError | null {
  return checkMask(voterKey, VOTER_KEY_MASK);
}

/** Ignores the check digit, which some issued codes fail; `findWarnings` reports that. */
export function checkPopulationCode(code: string): ValueError | null {
  const maskError = checkMask(code, POPULATION_CODE_MASK);
  if (maskError) return maskError;
  // 2000 is a leap year, so this century accepts every real YYMMDD.
  if (!isCalendarDate(expandDate('20', code.slice(4, 10)))) return { code: 'invalid_date' };
  if (!'HMX'.includes(code.charAt(10))) return { code: 'wrong_character', count: 11 };
  if (!populationCodeStates.includes(code.slice(11, 13))) {
    const hasKnownInitial = populationCodeStates.some((state) => state.startsWith(code.charAt(11)));
    return { code: 'wrong_character', count: hasKnownInitial ? 13 : 12 };
  }
  const vowelIndex = code.slice(13, 16).search(/[AEIOU]/);
  return vowelIndex === -1 ? null : { code: 'wrong_character', count: 14 + vowelIndex };
}

/** Uses the first 17 characters of `code`. */
export function calculatePopulationCheckDigit(code: string): string {
  let sum = 0;
  for (let index = 0; index < 17; index++) {
    sum += CHECK_DIGIT_ALPHABET.indexOf(code.charAt(index)) * (18 - index);
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasValidCheckDigit(populationCode: string): boolean {
  return populationCode.charAt(17) === calculatePopulationCheckDigit(populationCode);
}

/** Character 17 gives the century: a digit up to 1999, a letter from 2000. */
export function getPopulationCodeBirthDate(code: string): string {
  return expandDate(/\d/.test(code.charAt(16)) ? '19' : '20', code.slice(4, 10));
}

/** Converts `YYYY-MM-DD` to the `YYMMDD` that the codes use. */
export function compactDate(date: string): string {
  return date.slice(2).replace(/-/g, '');
}

export function matchesVoterKeyBirthDate(voterKey: string, birthDate: string): boolean {
  return voterKey.slice(6, 12) === compactDate(birthDate);
}

export function expandDate(century: string, yymmdd: string): string {
  return `${century}${yymmdd.slice(0, 2)}-${yymmdd.slice(2, 4)}-${yymmdd.slice(4, 6)}`;
}

function checkMask(code: string, mask: string): ValueError | null {
  if (!code) return { code: 'required' };
  const lengthDifference = code.length - mask.length;
  if (lengthDifference < 0) return { code: 'characters_missing', count: -lengthDifference };
  if (lengthDifference > 0) return { code: 'characters_extra', count: lengthDifference };
  for (let index = 0; index < mask.length; index++) {
    const isLetter = /[A-Z]/.test(code.charAt(index));
    const isDigit = /\d/.test(code.charAt(index));
    if (mask[index] === 'A' && !isLetter) return { code: 'letter_expected', count: index + 1 };
    if (mask[index] === '9' && !isDigit) return { code: 'digit_expected', count: index + 1 };
    if (!isLetter && !isDigit) return { code: 'wrong_character', count: index + 1 };
  }
  return null;
}
