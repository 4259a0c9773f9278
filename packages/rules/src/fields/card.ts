import type { ElectionTerms } from '../election';
import { isOneOf, sexes } from '../vocabulary';
import { calculateAge, checkDate, tidyDate } from './calendar-date';
import { collectErrors, type FieldError, type ValueError } from './field-error';
import {
  CIC_LENGTH,
  OCR_LENGTH,
  checkDigits,
  checkVoterKey,
  tidyIdentityCode,
} from './identity-codes';
import { checkText, tidyCode, tidyText } from './text';

export interface VoterCard {
  fullName: string;
  voterKey: string;
  cic: string;
  ocr: string;
  birthDate: string;
  /** One of `sexes` once the card has no errors. */
  sex: string;
  validityYear: number;
}

export interface CardInput extends Omit<VoterCard, 'validityYear'> {
  validityYear: number | string;
}

export type CardTerms = Pick<ElectionTerms, 'electionDate' | 'minValidityYear'>;

export const VOTING_AGE = 18;
const EARLIEST_BIRTH_DATE = '1900-01-01';

const sexSpellings = new Map([
  ['HOMBRE', 'H'],
  ['MUJER', 'M'],
  ['NB', 'X'],
]);

export function tidyCard(input: CardInput): VoterCard {
  const sex = tidyCode(input.sex);
  return {
    fullName: tidyText(input.fullName),
    voterKey: tidyIdentityCode(input.voterKey),
    cic: tidyCode(input.cic),
    ocr: tidyCode(input.ocr),
    birthDate: tidyDate(input.birthDate),
    sex: sexSpellings.get(sex) ?? sex,
    validityYear: tidyValidityYear(input.validityYear),
  };
}

/** `card` must be tidy. */
export function findCardErrors(card: VoterCard, election: CardTerms): FieldError[] {
  return collectErrors([
    ['card.fullName', checkFullName(card.fullName)],
    ['card.voterKey', checkVoterKey(card.voterKey)],
    ['card.cic', checkDigits(card.cic, CIC_LENGTH)],
    ['card.ocr', checkDigits(card.ocr, OCR_LENGTH)],
    ['card.birthDate', checkBirthDate(card.birthDate, election)],
    ['card.sex', checkSex(card.sex)],
    ['card.validityYear', checkValidityYear(card.validityYear, election)],
  ]);
}

/** Takes the end of a printed range such as `2023 - 2033`. Empty gives 0; other text gives NaN. */
function tidyValidityYear(input: number | string): number {
  if (typeof input === 'number') return input;
  const digits = tidyCode(input);
  if (/\D/.test(digits)) return NaN;
  return Number(digits.length === 8 ? digits.slice(4) : digits);
}

function checkFullName(fullName: string): ValueError | null {
  return checkText(fullName) ?? (/\p{L}/u.test(fullName) ? null : { code: 'letters_required' });
}

function checkBirthDate(birthDate: string, election: CardTerms): ValueError | null {
  const dateError = checkDate(birthDate);
  if (dateError) return dateError;
  if (birthDate < EARLIEST_BIRTH_DATE) return { code: 'invalid_date' };
  return calculateAge(birthDate, election.electionDate) < VOTING_AGE ? { code: 'underage' } : null;
}

function checkSex(sex: string): ValueError | null {
  if (!sex) return { code: 'required' };
  return isOneOf(sexes, sex) ? null : { code: 'invalid_choice' };
}

function checkValidityYear(year: number, election: CardTerms): ValueError | null {
  if (year === 0) return { code: 'required' };
  if (!/^\d{4}$/.test(String(year))) return { code: 'invalid_year' };
  return year < election.minValidityYear ? { code: 'card_expired' } : null;
}
