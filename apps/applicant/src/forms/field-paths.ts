import { getAddressFormat, type FieldPath, type RequestFields } from '@voter/rules';

/** In the order of asking: a country comes before the fields that depend on it. */
export const sectionPaths: Record<keyof RequestFields, FieldPath[]> = {
  card: [
    'card.fullName',
    'card.voterKey',
    'card.birthDate',
    'card.sex',
    'card.validityYear',
    'card.cic',
    'card.ocr',
  ],
  person: ['person.populationCode', 'person.email', 'person.residenceCountry', 'person.phone'],
  address: [
    'address.country',
    'address.street',
    'address.number',
    'address.unit',
    'address.neighborhood',
    'address.city',
    'address.region',
    'address.postalCode',
  ],
};

export const orderedPaths = Object.values(sectionPaths).flat();

export function isAskedInCountry(path: FieldPath, addressCountry: string): boolean {
  return path !== 'address.neighborhood' || getAddressFormat(addressCountry).hasNeighborhood;
}

export function isOptionalInCountry(path: FieldPath, addressCountry: string): boolean {
  if (path === 'address.region') return !getAddressFormat(addressCountry).isRegionRequired;
  if (path === 'address.postalCode') return !getAddressFormat(addressCountry).isPostalCodeRequired;
  return path === 'address.unit' || path === 'address.neighborhood';
}
