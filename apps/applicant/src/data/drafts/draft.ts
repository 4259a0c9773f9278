import type { Account, Locality } from '@voter/contract';
import {
  getReadablePath,
  readableFields,
  tidyAddress,
  type CardReading,
  type FieldPath,
  type Modality,
  type ReadableField,
} from '@voter/rules';
import type { Coordinates } from '../../device/device';
import {
  emptyFields,
  patchFields,
  type DraftFieldPath,
  type DraftFields,
  type FieldPatch,
} from './draft-fields';

export type DraftStep = 'modality' | 'card' | 'person' | 'address' | 'documents' | 'review';

export interface Draft {
  /** Becomes the request's id. */
  id: string;
  modality: Modality;
  step: DraftStep;
  updatedAt: string;
  fields: DraftFields;
  /** What the person has edited, and so nothing may fill in. */
  touchedFields: DraftFieldPath[];
  /** `photoIds` names the two attachments that were read. */
  reading: (CardReading & { photoIds: string }) | null;
  isCardConfirmed: boolean;
  hasHealthDataConsent: boolean;
  /** The address on a proof that was copied from an earlier request. */
  provenAddress: DraftFields['address'] | null;
  isAddressProofOutdated: boolean;
  /** The draft was sent and no answer has come. It cannot change until the outcome is known. */
  isSubmissionPending: boolean;
}

export function createDraft(id: string, modality: Modality, now: Date): Draft {
  return {
    id,
    modality,
    step: 'card',
    updatedAt: now.toISOString(),
    fields: emptyFields,
    touchedFields: [],
    reading: null,
    isCardConfirmed: false,
    hasHealthDataConsent: false,
    provenAddress: null,
    isAddressProofOutdated: false,
    isSubmissionPending: false,
  };
}

export function applyTypedValue(draft: Draft, path: DraftFieldPath, value: string): Draft {
  const fields = patchFields(draft.fields, { [path]: value });
  const isLeavingLocation = path === 'address.country' || path === 'address.city';
  const address = isLeavingLocation ? { ...fields.address, lat: null, lng: null } : fields.address;
  const touchedFields = [...new Set([...draft.touchedFields, path])];
  return replaceAddress({ ...draft, fields, touchedFields }, address);
}

export function applyLocation(draft: Draft, coordinates: Coordinates, locality: Locality): Draft {
  const { address } = draft.fields;
  return replaceAddress(draft, {
    ...address,
    ...coordinates,
    country: locality.country ?? address.country,
    city: locality.city ?? address.city,
  });
}

export function applyProvenAddress(draft: Draft, provenAddress: DraftFields['address']): Draft {
  return replaceAddress({ ...draft, provenAddress }, draft.fields.address);
}

export function applyContact(draft: Draft, account: Pick<Account, 'email' | 'phone'>): Draft {
  const { email, phone } = draft.fields.person;
  return fillUntouchedFields(draft, [
    ['person.email', email || account.email],
    ['person.phone', phone || (account.phone ?? '')],
  ]);
}

export function applyCardReading(draft: Draft, photoIds: string, reading: CardReading): Draft {
  if (draft.isCardConfirmed) {
    // Nothing is filled in any more, but a bad photo still needs its advice.
    const { advice } = reading;
    return { ...draft, reading: { fields: {}, unsure: [], ...draft.reading, photoIds, advice } };
  }
  // A value that only the previous photos gave is cleared: they may have shown another card.
  const values = readableFields
    .filter((field) => field in { ...draft.reading?.fields, ...reading.fields })
    .map((field) => [getReadablePath(field), String(reading.fields[field] ?? '')] as const);
  return fillUntouchedFields({ ...draft, reading: { ...reading, photoIds } }, values);
}

export function listUnsureFields(draft: Draft): ReadableField[] {
  return (draft.reading?.unsure ?? []).filter((field) => {
    const path = getReadablePath(field);
    // The CURP is checked on the next step, so confirming the card does not vouch for it.
    const isConfirmed = draft.isCardConfirmed && path.startsWith('card.');
    return !isConfirmed && !draft.touchedFields.includes(path);
  });
}

function fillUntouchedFields(draft: Draft, values: (readonly [FieldPath, string])[]): Draft {
  const patch: FieldPatch = Object.fromEntries(
    values.filter(([path]) => !draft.touchedFields.includes(path)),
  );
  return { ...draft, fields: patchFields(draft.fields, patch) };
}

function replaceAddress(draft: Draft, address: DraftFields['address']): Draft {
  const { provenAddress } = draft;
  return {
    ...draft,
    fields: { ...draft.fields, address },
    isAddressProofOutdated:
      provenAddress !== null && serializeAddress(provenAddress) !== serializeAddress(address),
  };
}

function serializeAddress(address: DraftFields['address']): string {
  return JSON.stringify(tidyAddress({ ...address, lat: null, lng: null })).toUpperCase();
}
