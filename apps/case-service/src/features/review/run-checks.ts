import type { Check } from '@voter/contract';
import {
  findWarnings,
  foldName,
  foldText,
  getFieldValue,
  getReadablePath,
  readableFields,
  type Address,
  type CardReading,
  type FieldPath,
} from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { findCardReading } from '../card-readings/card-reading-store';
import { listRequests } from '../requests/request-store';
import { getContent, type StoredRequest } from '../requests/stored-request';
import { listDuplicateIds, listUploadEvidence, type UploadEvidence } from './evidence-store';

const identityPaths: FieldPath[] = ['card.voterKey', 'person.populationCode'];

/** Gives the checks that failed, most serious first. They advise the reviewer and decide nothing. */
export async function runChecks(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  request: StoredRequest,
): Promise<Check[]> {
  const { card_front: frontImageId = '', card_back: backImageId = '' } =
    getContent(request).mediaIds;
  const [duplicateIds, uploads, reading] = await Promise.all([
    listDuplicateIds(database, request.id),
    listUploadEvidence(database, request.id),
    findCardReading(database, sealer, { frontImageId, backImageId }),
  ]);
  const relatedIds = [...duplicateIds, ...uploads.flatMap((upload) => upload.otherRequestIds)];
  const related = relatedIds.length > 0 ? await listRequests(database, sealer, relatedIds) : [];

  return [
    ...checkDuplicates(
      request,
      related.filter(({ id }) => duplicateIds.includes(id)),
    ),
    ...checkDocuments(request, uploads, related),
    ...(reading ? checkReading(request, reading) : []),
    ...findWarnings(request).map(({ code, path }) => ({ code, target: path })),
  ];
}

function checkDuplicates(request: StoredRequest, duplicates: StoredRequest[]): Check[] {
  return duplicates.flatMap((other) => {
    const target = identityPaths.find(
      (path) => getFieldValue(other, path) === getFieldValue(request, path),
    );
    return target ? [{ code: 'duplicate_voter', target, otherRequest: toReference(other) }] : [];
  });
}

function checkDocuments(
  request: StoredRequest,
  uploads: UploadEvidence[],
  related: StoredRequest[],
): Check[] {
  return request.documents.flatMap(({ kind: target, mediaId }) => {
    const upload = uploads.find((evidence) => evidence.mediaId === mediaId);
    if (!upload) return [];
    const reuses = related
      .filter(({ id }) => upload.otherRequestIds.includes(id))
      .map((other): Check => ({
        code: 'reused_document',
        target,
        otherRequest: toReference(other),
        sharesAddress: foldAddress(other.address) === foldAddress(request.address),
      }));
    return [...reuses, ...upload.warnings.map((code) => ({ code, target }))];
  });
}

function checkReading(request: StoredRequest, { fields, unsure }: CardReading): Check[] {
  return readableFields.flatMap((field) => {
    const value = fields[field];
    const target = getReadablePath(field);
    // Folding lets a name differ in case, accents and word order, and leaves the codes unchanged.
    const fold = field === 'fullName' ? foldName : foldText;
    if (
      value === undefined ||
      fold(String(value)) === fold(String(getFieldValue(request, target)))
    ) {
      return [];
    }
    return [
      { code: 'reading_differs', target, reading: { value, isUnsure: unsure.includes(field) } },
    ];
  });
}

function foldAddress({ street, number, unit, city, country }: Address): string {
  return foldText([street, number, unit ?? '', city, country].join(' '));
}

function toReference({ id, folio, status }: StoredRequest): Check['otherRequest'] {
  return { id, folio, status };
}
