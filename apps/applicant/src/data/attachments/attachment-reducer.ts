import { isTransient, type FailureCode } from '@voter/client';
import type { DocumentKind, FileFormat, PhotoWarningCode } from '@voter/rules';

export interface Slot {
  requestId: string;
  kind: DocumentKind;
}

export interface AttachedFile extends Slot {
  /** Also names the file in storage. */
  id: string;
  format: FileFormat;
  byteCount: number;
  /** The idempotency key of the upload. A replaced file has another, so its events are dropped. */
  uploadKey: string;
}

type UploadFailureCode = FailureCode | 'file_missing';

export type UploadOutcome =
  | { state: 'uploaded'; mediaId: string; warnings: PhotoWarningCode[] }
  /** `detail` is the service's finer code, such as `truncated` or `too_many_pages`. */
  | { state: 'failed'; code: UploadFailureCode; detail?: string };

export type Attachment = AttachedFile & ({ state: 'waiting' } | UploadOutcome);

export type AttachmentEvent =
  | { type: 'attached'; file: AttachedFile }
  | { type: 'removed'; slot: Slot }
  | { type: 'finished'; uploadKey: string; outcome: UploadOutcome }
  | { type: 'retried'; slot: Slot }
  | { type: 'resumed' }
  | { type: 'media_lost'; uploadKey: string; newUploadKey: string };

/** The order of `attachments` is the order of the upload queue. */
export function reduceAttachments(attachments: Attachment[], event: AttachmentEvent): Attachment[] {
  switch (event.type) {
    case 'attached':
      return enqueueFile(attachments, event.file);
    case 'removed':
      return attachments.filter((attachment) => !isInSlot(attachment, event.slot));
    case 'finished':
      return attachments.map((attachment) =>
        attachment.uploadKey === event.uploadKey && attachment.state === 'waiting'
          ? { ...attachment, ...event.outcome }
          : attachment,
      );
    case 'retried':
      return attachments
        .filter((attachment) => attachment.state === 'failed' && isInSlot(attachment, event.slot))
        .reduce(enqueueFile, attachments);
    case 'resumed':
      return attachments.filter(isResumable).reduce(enqueueFile, attachments);
    case 'media_lost':
      return attachments
        .filter((attachment) => attachment.uploadKey === event.uploadKey)
        .map((attachment) => ({ ...attachment, uploadKey: event.newUploadKey }))
        .reduce(enqueueFile, attachments);
  }
}

function enqueueFile(attachments: Attachment[], file: AttachedFile): Attachment[] {
  const { id, requestId, kind, format, byteCount, uploadKey } = file;
  return [
    ...attachments.filter((attachment) => !isInSlot(attachment, file)),
    { id, requestId, kind, format, byteCount, uploadKey, state: 'waiting' },
  ];
}

function isInSlot(attachment: Slot, slot: Slot): boolean {
  return attachment.requestId === slot.requestId && attachment.kind === slot.kind;
}

/** Whether the upload failed because of the connection or the session, and not the file. */
export function isResumable(attachment: Attachment): boolean {
  if (attachment.state !== 'failed') return false;
  const { code } = attachment;
  return isTransient(code) || code === 'unauthenticated' || code === 'consent_required';
}
