import { VOTING_AGE } from '@voter/rules';
import type { SamplePerson } from '../person';
import type { Random } from '../random';
import { generateResidence } from '../residences';
import { hasInlineLabels, isIssuedAbroad, type CardVariation } from './design';

export interface PrintedField {
  label: string;
  lines: string[];
}

const VALIDITY_YEAR_COUNT = 10;
const FIRST_REGISTRATION_YEAR = 1991;

const LABELS = {
  name: ['NOMBRE', 'NAME'],
  address: ['DOMICILIO', 'ADDRESS'],
  birthDate: ['FECHA DE NACIMIENTO', 'DATE OF BIRTH'],
  sex: ['SEXO', 'SEX'],
  gender: ['GÉNERO', 'GENDER'],
  voterKey: ['CLAVE DE ELECTOR', 'VOTER ID'],
  populationCode: ['CURP'],
  registrationYear: ['AÑO DE REGISTRO'],
  state: ['ESTADO'],
  municipality: ['MUNICIPIO'],
  locality: ['LOCALIDAD'],
  section: ['SECCIÓN'],
  issueYear: ['EMISIÓN', 'ISSUED'],
  validity: ['VIGENCIA', 'VALID UNTIL'],
};

export type FieldName = keyof typeof LABELS;
export type PrintedFields = Map<string, PrintedField>;

/** Returns the labels and values on the front, without those that this card omits. */
export function generatePrintedFields(
  random: Random,
  person: SamplePerson,
  variation: CardVariation,
): PrintedFields {
  const values: Record<string, (string | null)[]> = generateValues(random, person, variation);
  const fields: PrintedFields = new Map();
  for (const [name, labels] of Object.entries(LABELS)) {
    const lines = values[name]?.filter((line) => line !== null) ?? [];
    const label = labels.slice(0, variation.isBilingual ? 2 : 1).join(' / ');
    if (lines.length > 0) fields.set(name, { label, lines });
  }
  return fields;
}

function generateValues(
  random: Random,
  person: SamplePerson,
  variation: CardVariation,
): Record<FieldName, (string | null)[]> {
  const { card, name, model } = person;
  const { hasSection, hasGenderLabel } = variation;
  const issueYear = card.validityYear - VALIDITY_YEAR_COUNT;
  const adulthoodYear = Number(card.birthDate.slice(0, 4)) + VOTING_AGE;
  const registrationYear = Math.min(Math.max(adulthoodYear, FIRST_REGISTRATION_YEAR), issueYear);
  const sex = variation.isSexHidden ? null : card.sex;
  const validityRange = [issueYear, card.validityYear].join(model === '2026' ? '-' : ' - ');

  return {
    name: [name.firstSurname, name.secondSurname, name.givenNames],
    address: generateAddressLines(random, person).slice(variation.isAddressHidden ? 2 : 0),
    birthDate: [card.birthDate.split('-').reverse().join('/')],
    sex: hasGenderLabel ? [] : [sex],
    gender: hasGenderLabel ? [sex === 'X' ? 'NB' : sex] : [],
    voterKey: [card.voterKey],
    populationCode: [person.populationCode],
    registrationYear: [`${registrationYear} 0${random.integer(0, 4)}`],
    state: [String(random.integer(1, 32)).padStart(2, '0')],
    municipality: hasSection ? [`0${random.digits(2)}`] : [],
    locality: hasSection ? [`00${random.digits(2)}`] : [],
    section: hasSection ? [card.ocr.slice(0, 4)] : [],
    issueYear: [String(issueYear)],
    validity: [hasInlineLabels(model) ? String(card.validityYear) : validityRange],
  };
}

function generateAddressLines(random: Random, person: SamplePerson): string[] {
  // A card issued in Mexico to someone who now lives abroad shows an earlier address.
  const isCurrent = isIssuedAbroad(person.model) || person.address.country === 'MX';
  const { address } = isCurrent ? person : generateResidence(random, 'MX');
  return [
    `${address.street} ${address.number}`,
    address.neighborhood ? `COL ${address.neighborhood} ${address.postalCode}` : address.postalCode,
    `${address.city}, ${address.region ?? address.country}`,
  ].map((line) => line.toUpperCase());
}
