import type { Result } from '@voter/client';
import type { Bytes, DocumentFile, FileSource, PickFailureCode } from '../../device/device';
import { prepareDocument, type PrepareFailureCode } from '../../device/prepare-document';
import type { AccountScope } from '../account-scope';
import { getWorkKey } from '../storage/storage-keys';
import { applyAttachmentEvent, isFrozen } from '../work/unsent-work';
import type { AttachmentEvent, Slot } from './attachment-reducer';

export type AttachmentRefusal = Exclude<PickFailureCode, 'cancelled'> | PrepareFailureCode;

export function dispatchAttachmentEvent(scope: AccountScope, event: AttachmentEvent): void {
  scope.work.update((work) => applyAttachmentEvent(work, event));
}

export function readAttachedFile(scope: AccountScope, attachmentId: string): Promise<Bytes | null> {
  return scope.device.storage.read(getWorkKey(scope.userId, attachmentId)).catch(() => null);
}

export async function pickFile(
  { device: { picker }, work }: AccountScope,
  captureSlot: Slot,
  source: FileSource,
): Promise<Result<Bytes, PickFailureCode>> {
  // A browser opens its dialog only if nothing is awaited after the press.
  if (!picker.recoverPhoto) return picker.pickFile(source);

  work.update((state) => ({ ...state, captureSlot }));
  await work.sync();
  const result = await picker.pickFile(source);
  work.update((state) => ({ ...state, captureSlot: null }));
  return result;
}

/** Converts a file as it came from the camera or a picker, and attaches it. */
export async function attachPickedFile(
  scope: AccountScope,
  slot: Slot,
  bytes: Bytes,
): Promise<AttachmentRefusal | null> {
  const result = await prepareDocument(bytes, scope.device.convertImage);
  return result.ok ? attachFile(scope, slot, result.value) : result.failure.code;
}

/** Stores `file` and queues its upload. After a refusal, the slot keeps its previous file. */
export async function attachFile(
  scope: AccountScope,
  slot: Slot,
  { bytes, format }: DocumentFile,
): Promise<AttachmentRefusal | null> {
  const { device, session, userId, work } = scope;
  // A download or a conversion can end after a sign-out, and nothing would remove its file.
  if (session.getState().userId !== userId) return null;
  if (isFrozen(work.getState(), slot.requestId)) return null;

  const id = device.createId();
  try {
    await device.storage.write(getWorkKey(userId, id), bytes);
  } catch {
    return 'storage_full';
  }
  const file = { ...slot, id, format, byteCount: bytes.length, uploadKey: device.createId() };
  dispatchAttachmentEvent(scope, { type: 'attached', file });
  return null;
}

export function removeFile(scope: AccountScope, slot: Slot): void {
  if (isFrozen(scope.work.getState(), slot.requestId)) return;
  dispatchAttachmentEvent(scope, { type: 'removed', slot });
}
