import type { FieldPath, Sex } from './vocabulary';

export const readableFields = [
  'fullName',
  'voterKey',
  'cic',
  'ocr',
  'birthDate',
  'sex',
  'validityYear',
  'populationCode',
] as const;
export type ReadableField = (typeof readableFields)[number];

export function getReadablePath(field: ReadableField): FieldPath {
  return field === 'populationCode' ? 'person.populationCode' : `card.${field}`;
}

export const cardSides = ['front', 'back'] as const;
export type CardSide = (typeof cardSides)[number];

export const photoAdviceCodes = [
  'blurred',
  'dark',
  'glare',
  'too_small',
  'cut_off',
  'same_side',
  'not_a_card',
] as const;
export type PhotoAdviceCode = (typeof photoAdviceCodes)[number];

export interface CardValues {
  fullName: string;
  voterKey: string;
  cic: string;
  ocr: string;
  birthDate: string;
  sex: Sex;
  validityYear: number;
  populationCode: string;
}

export interface CardReading {
  /** A field that could not be read is absent. */
  fields: Partial<CardValues>;
  unsure: ReadableField[];
  /** `side` is the photo slot to retake. */
  advice: { side: CardSide; code: PhotoAdviceCode }[];
}
