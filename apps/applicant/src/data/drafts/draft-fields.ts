import {
  fieldPaths,
  getFieldValue,
  splitFieldPath,
  tidyPhone,
  tidyRequestFields,
  type Address,
  type FieldPath,
  type Person,
  type RequestFields,
  type VoterCard,
} from '@voter/rules';

type Coordinate = 'lat' | 'lng';

/** The fields exactly as typed. */
export interface DraftFields {
  card: Record<keyof VoterCard, string>;
  /** `phoneCountry` is the country whose calling code applies to a national `phone`. */
  person: Record<keyof Person | 'phoneCountry', string>;
  address: Record<Exclude<keyof Address, Coordinate>, string> & Pick<Address, Coordinate>;
}

export type DraftFieldPath = FieldPath | 'person.phoneCountry';
export type FieldPatch = Partial<Record<DraftFieldPath, string>>;

export const emptyFields: DraftFields = {
  card: { fullName: '', voterKey: '', cic: '', ocr: '', birthDate: '', sex: '', validityYear: '' },
  person: { populationCode: '', email: '', phone: '', phoneCountry: '', residenceCountry: '' },
  address: {
    street: '',
    number: '',
    unit: '',
    neighborhood: '',
    city: '',
    region: '',
    postalCode: '',
    country: '',
    lat: null,
    lng: null,
  },
};

/** A section that `patch` does not name keeps its identity. */
export function patchFields(fields: DraftFields, patch: FieldPatch): DraftFields {
  let patched = fields;
  for (const [path, value] of Object.entries(patch)) {
    // `Object.entries` widens the keys, and `person.phoneCountry` splits like any field path.
    const [section, name] = splitFieldPath(path as FieldPath);
    patched = { ...patched, [section]: { ...patched[section], [name]: value } };
  }
  return patched;
}

export function copyRequestFields(request: RequestFields): DraftFields {
  const entries = fieldPaths.map(
    (path) => [path, String(getFieldValue(request, path) ?? '')] as const,
  );
  return patchFields(emptyFields, Object.fromEntries(entries));
}

export function tidyDraftFields({ card, person, address }: DraftFields): RequestFields {
  // The form shows the residence country's calling code until the person picks another.
  const phone = tidyPhone(person.phone, person.phoneCountry || person.residenceCountry);
  return tidyRequestFields({ card, person: { ...person, phone }, address });
}
