import {
  applyChanges,
  findIntroducedErrors,
  getTargetValue,
  isDocumentKind,
  listChangedTargets,
  listLockedTargets,
  type Changes,
  type DocumentKind,
  type MediaIds,
  type Target,
} from '@voter/rules';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { attachUploads } from './attachment-store';
import type { ChangeContext } from './change-request';
import { matchDocuments } from './match-documents';
import { getContent, type StoredRequest } from './stored-request';

interface RevisedContent {
  changedTargets: Target[];
  updates: Partial<StoredRequest>;
}

/** Checks and applies the `changes` of an edit or an answer, keeping the old values beside them. */
export async function reviseContent(
  context: ChangeContext,
  changes: Changes,
): Promise<RevisedContent | Refusal> {
  const { request, election, now } = context;
  const lockedTargets = listLockedTargets(changes, request.editableFields);
  if (lockedTargets.length > 0) {
    return refuse('field_locked', {
      errors: lockedTargets.map((path) => ({ path, code: 'field_locked' })),
    });
  }

  const before = getContent(request);
  const after = applyChanges(before, changes);
  const errors = findIntroducedErrors(before, after, { modality: request.modality, election });
  if (errors.length > 0) return refuse('invalid', { errors });

  const changedTargets = listChangedTargets(before, after);
  if (changedTargets.length === 0) return { changedTargets, updates: {} };

  const { mediaIds, ...fields } = after;
  const documents = await replaceDocuments(
    context,
    changedTargets.filter(isDocumentKind),
    mediaIds,
  );
  if (isRefusal(documents)) return documents;

  const revision = {
    version: request.version + 1,
    at: now.toISOString(),
    changes: changedTargets.map((target) => ({
      target,
      before: getTargetValue(before, target),
      after: getTargetValue(after, target),
    })),
  };
  const revisions = [...request.revisions, revision];
  return { changedTargets, updates: { ...fields, ...documents, revisions } };
}

async function replaceDocuments(
  { request, transaction }: ChangeContext,
  changedKinds: DocumentKind[],
  mediaIds: MediaIds,
): Promise<Partial<StoredRequest> | Refusal> {
  if (changedKinds.length === 0) return {};

  const uploads = await attachUploads(transaction, {
    accountId: request.accountId,
    requestId: request.id,
    mediaIds: Object.values(mediaIds),
  });
  const matched = matchDocuments(mediaIds, uploads);
  if (isRefusal(matched)) return matched;

  const kept = request.documents.filter(({ kind }) => !changedKinds.includes(kind));
  const replaced = request.documents.filter(({ kind }) => changedKinds.includes(kind));
  return {
    documents: matched.map(
      (document) => kept.find(({ kind }) => kind === document.kind) ?? document,
    ),
    earlierDocuments: [...request.earlierDocuments, ...replaced],
  };
}
