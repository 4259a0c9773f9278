import { findDocumentErrors, type MediaIds } from './documents';
import { findAddressErrors, tidyAddress, type Address, type AddressInput } from './fields/address';
import {
  findCardErrors,
  tidyCard,
  type CardInput,
  type CardTerms,
  type VoterCard,
} from './fields/card';
import type { FieldError } from './fields/field-error';
import { findPersonErrors, tidyPerson, type Person } from './fields/person';
import { documentKinds, type FieldPath, type Modality } from './vocabulary';

export interface RequestFields {
  card: VoterCard;
  person: Person;
  address: Address;
}

export interface RequestFieldsInput {
  card: CardInput;
  person: Person;
  address: AddressInput;
}

/** Everything that the applicant supplies. */
export interface RequestContent extends RequestFields {
  mediaIds: MediaIds;
}

export interface ValidationContext {
  modality: Modality;
  election: CardTerms;
}

export type FieldValue = string | number | null;

export function tidyRequestFields(input: RequestFieldsInput): RequestFields {
  return {
    card: tidyCard(input.card),
    person: tidyPerson(input.person),
    address: tidyAddress(input.address),
  };
}

/** `content` must be tidy. */
export function findRequestErrors(
  content: RequestContent,
  context: ValidationContext,
): FieldError[] {
  const attachedKinds = documentKinds.filter((kind) => content.mediaIds[kind]);
  return [
    ...findCardErrors(content.card, context.election),
    ...findPersonErrors(content.person, context.modality),
    ...findAddressErrors(content.address),
    ...findDocumentErrors(attachedKinds, context.modality),
  ];
}

export function splitFieldPath(path: FieldPath): [section: keyof RequestFields, name: string] {
  // Every member of `fieldPaths` has this shape, which `split` cannot express.
  return path.split('.') as [keyof RequestFields, string];
}

export function getFieldValue(fields: RequestFields, path: FieldPath): FieldValue {
  const [section, name] = splitFieldPath(path);
  const values: Record<string, FieldValue> = { ...fields[section] };
  return values[name] ?? null;
}
