import { matchesPostalPattern } from './fields/address';
import { isCalendarDate } from './fields/calendar-date';
import {
  checkPopulationCode,
  checkVoterKey,
  getPopulationCodeBirthDate,
  hasValidCheckDigit,
  matchesVoterKeyBirthDate,
} from './fields/identity-codes';
import type { RequestFields } from './request-content';
import type { FieldPath } from './vocabulary';

export const fieldWarningCodes = [
  'check_digit',
  'birth_date_differs',
  'postal_code_pattern',
  'address_outside_residence',
] as const;
export type FieldWarningCode = (typeof fieldWarningCodes)[number];

/** A warning is shown to the applicant and the reviewer, and never blocks. */
export interface FieldWarning {
  path: FieldPath;
  code: FieldWarningCode;
}

/** `fields` must be tidy and may be incomplete: a value that has an error gets no warning. */
export function findWarnings(fields: RequestFields): FieldWarning[] {
  return [...findCodeWarnings(fields), ...findAddressWarnings(fields)];
}

// Sex is deliberately not compared: a card can be updated while its codes stay the same.
function findCodeWarnings({ card, person }: RequestFields): FieldWarning[] {
  const warnings: FieldWarning[] = [];
  const { birthDate, voterKey } = card;
  const hasBirthDate = isCalendarDate(birthDate);
  if (hasBirthDate && !checkVoterKey(voterKey) && !matchesVoterKeyBirthDate(voterKey, birthDate)) {
    warnings.push({ path: 'card.voterKey', code: 'birth_date_differs' });
  }
  if (checkPopulationCode(person.populationCode)) return warnings;
  if (!hasValidCheckDigit(person.populationCode)) {
    warnings.push({ path: 'person.populationCode', code: 'check_digit' });
  }
  if (hasBirthDate && getPopulationCodeBirthDate(person.populationCode) !== birthDate) {
    warnings.push({ path: 'person.populationCode', code: 'birth_date_differs' });
  }
  return warnings;
}

function findAddressWarnings({ person, address }: RequestFields): FieldWarning[] {
  const warnings: FieldWarning[] = [];
  if (address.postalCode && !matchesPostalPattern(address.postalCode, address.country)) {
    warnings.push({ path: 'address.postalCode', code: 'postal_code_pattern' });
  }
  if (address.country && person.residenceCountry && address.country !== person.residenceCountry) {
    warnings.push({ path: 'address.country', code: 'address_outside_residence' });
  }
  return warnings;
}
