export const locales = ['es', 'en'] as const;
export type Locale = (typeof locales)[number];

export const modalities = [
  'abroad_postal',
  'abroad_electronic',
  'abroad_inperson',
  'early_domestic',
] as const;
export type Modality = (typeof modalities)[number];

export const statuses = [
  'draft',
  'submitted',
  'in_review',
  'observed',
  'accepted',
  'rejected',
  'cancelled',
] as const;
export type Status = (typeof statuses)[number];

/** As printed on the card: H is hombre (man) and M is mujer (woman). */
export const sexes = ['H', 'M', 'X'] as const;
export type Sex = (typeof sexes)[number];

export const documentKinds = [
  'card_front',
  'card_back',
  'address_proof',
  'stay_proof',
  'signature',
] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const fieldSections = ['card', 'person', 'address'] as const;

export const fieldPaths = [
  'card.fullName',
  'card.voterKey',
  'card.cic',
  'card.ocr',
  'card.birthDate',
  'card.sex',
  'card.validityYear',
  'person.populationCode',
  'person.email',
  'person.phone',
  'person.residenceCountry',
  'address.street',
  'address.number',
  'address.unit',
  'address.neighborhood',
  'address.city',
  'address.region',
  'address.postalCode',
  'address.country',
] as const;
export type FieldPath = (typeof fieldPaths)[number];

/** Everything that can be observed, unlocked or changed. */
export const targets = [...fieldPaths, ...documentKinds] as const;
export type Target = (typeof targets)[number];

export function isOneOf<Value extends string>(
  values: readonly Value[],
  candidate: unknown,
): candidate is Value {
  return values.some((value) => value === candidate);
}

export function isDocumentKind(target: string): target is DocumentKind {
  return isOneOf(documentKinds, target);
}

export function isAbroad(modality: Modality): boolean {
  return modality !== 'early_domestic';
}

/** For the early vote, the `stay_proof` slot holds a justification, which may be health data. */
export function isJustification(target: Target, modality: Modality): boolean {
  return target === 'stay_proof' && !isAbroad(modality);
}

const codePaths = ['card.voterKey', 'card.cic', 'card.ocr', 'person.populationCode'] as const;

export function isCodeField(path: FieldPath): boolean {
  return isOneOf(codePaths, path);
}
