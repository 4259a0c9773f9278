import { randomUUID } from 'node:crypto';
import type { ProblemError } from '@voter/contract';
import { documentKinds, mimeTypes, type DocumentKind, type MediaIds } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { UploadFacts } from './attachment-store';
import type { StoredDocument } from './stored-request';

const CARD_KINDS: DocumentKind[] = ['card_front', 'card_back'];

/** Makes a document for each slot in `mediaIds`, or names every slot whose upload is missing. */
export function matchDocuments(
  mediaIds: MediaIds,
  uploads: UploadFacts[],
): StoredDocument[] | Refusal {
  const documents: StoredDocument[] = [];
  const errors: ProblemError[] = [];

  for (const kind of documentKinds.filter((candidate) => mediaIds[candidate])) {
    const upload = uploads.find(({ id }) => id === mediaIds[kind]);
    if (upload && fitsSlot(upload, kind)) documents.push(toDocument(upload, kind));
    else errors.push({ path: kind, code: 'media_not_found' });
  }
  return errors.length > 0 ? refuse('media_not_found', { errors }) : documents;
}

/** One PDF may hold both sides of the card. */
function fitsSlot(upload: UploadFacts, kind: DocumentKind): boolean {
  const isCardPdf = upload.format === 'pdf' && CARD_KINDS.includes(upload.kind);
  return isCardPdf ? CARD_KINDS.includes(kind) : upload.kind === kind;
}

function toDocument(upload: UploadFacts, kind: DocumentKind): StoredDocument {
  return {
    id: randomUUID(),
    kind,
    mediaId: upload.id,
    mime: mimeTypes[upload.format],
    bytes: upload.byte_count,
    uploadedAt: upload.uploaded_at.toISOString(),
  };
}
