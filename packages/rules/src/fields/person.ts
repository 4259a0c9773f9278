import { isAbroad, type Modality } from '../vocabulary';
import { MEXICO, checkCountry } from './country';
import { checkEmail, tidyEmail } from './email';
import { collectErrors, type FieldError, type ValueError } from './field-error';
import { checkPopulationCode, tidyIdentityCode } from './identity-codes';
import { checkPhone, tidyPhone } from './phone';
import { tidyCode } from './text';

export interface Person {
  /** The CURP. */
  populationCode: string;
  email: string;
  phone: string;
  residenceCountry: string;
}

export function tidyPerson(input: Person): Person {
  return {
    populationCode: tidyIdentityCode(input.populationCode),
    email: tidyEmail(input.email),
    phone: tidyPhone(input.phone),
    residenceCountry: tidyCode(input.residenceCountry),
  };
}

/** `person` must be tidy. */
export function findPersonErrors(person: Person, modality: Modality): FieldError[] {
  return collectErrors([
    ['person.populationCode', checkPopulationCode(person.populationCode)],
    ['person.email', checkEmail(person.email)],
    ['person.phone', checkPhone(person.phone)],
    ['person.residenceCountry', checkResidence(person.residenceCountry, modality)],
  ]);
}

function checkResidence(country: string, modality: Modality): ValueError | null {
  const countryError = checkCountry(country);
  if (countryError) return countryError;
  if (isAbroad(modality)) return country === MEXICO ? { code: 'must_be_abroad' } : null;
  return country === MEXICO ? null : { code: 'must_be_mexico' };
}
