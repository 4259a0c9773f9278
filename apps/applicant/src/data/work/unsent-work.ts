import type { VoterRequest } from '@voter/contract';
import { isOneOf } from '@voter/rules';
import {
  reduceAttachments,
  type Attachment,
  type AttachmentEvent,
  type Slot,
} from '../attachments/attachment-reducer';
import type { Draft } from '../drafts/draft';
import type { FieldPatch } from '../drafts/draft-fields';

/** A half-written answer to observations, or a half-written edit. */
export interface Correction {
  fields: FieldPatch;
  /** By observation id. */
  replies: Record<string, string>;
}

export type SubmittedRequest = Pick<VoterRequest, 'id' | 'folio'>;

/** All that one user has entered on this device and the service has not received. */
export interface UnsentWork {
  draft: Draft | null;
  /** By request id. */
  corrections: Record<string, Correction>;
  attachments: Attachment[];
  /** The slot for which the camera is open, in case Android kills the app meanwhile. */
  captureSlot: Slot | null;
  /** Drafts whose uploads the service has yet to delete. */
  deletedDraftIds: string[];
  /** What the previous draft became. */
  lastSubmission: SubmittedRequest | null;
}

export const emptyWork: UnsentWork = {
  draft: null,
  corrections: {},
  attachments: [],
  captureSlot: null,
  deletedDraftIds: [],
  lastSubmission: null,
};

export function hasUnsentWork({ draft, corrections, attachments }: UnsentWork): boolean {
  return draft !== null || attachments.length > 0 || Object.keys(corrections).length > 0;
}

/** An outdated address proof is only hidden, so undoing the change of address brings it back. */
export function listAttachments(work: UnsentWork, requestId: string): Attachment[] {
  const isProofOutdated = work.draft?.id === requestId && work.draft.isAddressProofOutdated;
  return work.attachments
    .filter((attachment) => attachment.requestId === requestId)
    .filter((attachment) => !(isProofOutdated && attachment.kind === 'address_proof'));
}

export function findAttachment(work: UnsentWork, slot: Slot): Attachment | null {
  return listAttachments(work, slot.requestId).find(({ kind }) => kind === slot.kind) ?? null;
}

export function isFrozen({ draft }: UnsentWork, requestId: string): boolean {
  return draft?.id === requestId && draft.isSubmissionPending;
}

export function applyAttachmentEvent(work: UnsentWork, event: AttachmentEvent): UnsentWork {
  const attachments = reduceAttachments(work.attachments, event);
  if (attachments === work.attachments) return work;

  const { draft } = work;
  const isNewProof =
    event.type === 'attached' &&
    event.file.kind === 'address_proof' &&
    event.file.requestId === draft?.id;
  return {
    ...work,
    attachments,
    draft: isNewProof ? { ...draft, provenAddress: null, isAddressProofOutdated: false } : draft,
  };
}

export function discardDraft(work: UnsentWork): UnsentWork {
  const { draft } = work;
  if (!draft || draft.isSubmissionPending) return work;
  return {
    ...removeRequestWork(work, draft.id),
    deletedDraftIds: [...work.deletedDraftIds, draft.id],
  };
}

export function completeDraft(work: UnsentWork, { id, folio }: SubmittedRequest): UnsentWork {
  if (work.draft?.id !== id) return work;
  return { ...removeRequestWork(work, id), lastSubmission: { id, folio } };
}

export function removeRequestWork(work: UnsentWork, requestId: string): UnsentWork {
  const { [requestId]: removedCorrection, ...corrections } = work.corrections;
  return {
    ...work,
    draft: work.draft?.id === requestId ? null : work.draft,
    corrections,
    attachments: work.attachments.filter((attachment) => attachment.requestId !== requestId),
  };
}

/** Drops what the service has received after all, and what it can no longer take. */
export function reconcileWork(work: UnsentWork, request: VoterRequest): UnsentWork {
  if (work.draft?.id === request.id) return completeDraft(work, request);

  const attachments = listAttachments(work, request.id);
  if (attachments.length === 0 && !work.corrections[request.id]) return work;

  const isLocked = request.status !== 'observed' && request.editableFields.length === 0;
  const wasReceived = attachments.some(
    (attachment) =>
      attachment.state === 'uploaded' &&
      request.documents.some(({ mediaId }) => mediaId === attachment.mediaId),
  );
  return isLocked || wasReceived
    ? removeRequestWork(work, request.id)
    : dropLockedTargets(work, request);
}

/** No screen shows a target that was locked again, so its error could never be fixed. */
function dropLockedTargets(work: UnsentWork, { id, editableFields }: VoterRequest): UnsentWork {
  const isEditable = (target: string): boolean =>
    isOneOf(editableFields, target === 'person.phoneCountry' ? 'person.phone' : target);
  const attachments = work.attachments.filter(
    ({ requestId, kind }) => requestId !== id || isEditable(kind),
  );
  const correction = work.corrections[id];
  if (!correction) return { ...work, attachments };

  const fields = Object.fromEntries(
    Object.entries(correction.fields).filter(([path]) => isEditable(path)),
  );
  return {
    ...work,
    attachments,
    corrections: { ...work.corrections, [id]: { ...correction, fields } },
  };
}
