import { isDeepStrictEqual } from 'node:util';
import {
  fieldPaths,
  getFieldValue,
  splitFieldPath,
  type FieldPath,
  type FieldValue,
  type Modality,
} from '@voter/rules';
import type { StoredRequest } from '../requests/stored-request';

const identityPaths: FieldPath[] = ['card.fullName', 'card.voterKey'];
const addressPaths = fieldPaths.filter((path) => path.startsWith('address.'));

/** Each list holds only what its recipient needs. */
const listedPaths: Record<Modality, FieldPath[]> = {
  abroad_postal: [...identityPaths, ...addressPaths],
  abroad_electronic: [...identityPaths, 'person.email', 'person.phone'],
  abroad_inperson: identityPaths,
  early_domestic: [...identityPaths, ...addressPaths],
};

export function getListColumns(modality: Modality): string[] {
  return ['folio', ...listedPaths[modality].map((path) => splitFieldPath(path)[1])];
}

export function getListCells(request: StoredRequest): FieldValue[] {
  return [
    request.folio,
    ...listedPaths[request.modality].map((path) => getFieldValue(request, path)),
  ];
}

export function isListed({ status }: StoredRequest): boolean {
  return status === 'accepted';
}

export function hasListRowChanged(before: StoredRequest, after: StoredRequest): boolean {
  if (isListed(before) !== isListed(after)) return true;
  return isListed(after) && !isDeepStrictEqual(getListCells(before), getListCells(after));
}
