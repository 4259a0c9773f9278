import type { DocumentKind } from '@voter/rules';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { DocumentFile, FileSource } from '../../device/device';
import { useAccountScope } from '../scope-context';
import { findAttachment, listAttachments } from '../work/unsent-work';
import { useWork } from '../work/use-work';
import {
  attachFile,
  attachPickedFile,
  dispatchAttachmentEvent,
  pickFile,
  readAttachedFile,
  removeFile,
  type AttachmentRefusal,
} from './attach-file';
import { isResumable, type AttachedFile, type Attachment, type Slot } from './attachment-reducer';

/** Progress is never stored, so after a restart an interrupted upload is simply waiting. */
export type AttachmentView = Attachment | (AttachedFile & { state: 'uploading'; progress: number });

export interface AttachmentControls {
  attachment: AttachmentView | null;
  isPreparing: boolean;
  /** Why the last chosen file was not attached. */
  refusal: AttachmentRefusal | null;
  attachFrom: (source: FileSource) => void;
  /** For a file that the app made itself, such as a drawn signature. */
  attachFile: (file: DocumentFile) => void;
  attachCopyOf: (kind: DocumentKind) => void;
  retry: () => void;
  remove: () => void;
}

export function useAttachment(slot: Slot): AttachmentControls {
  const scope = useAccountScope();
  const attachment = useWork((work) => findAttachment(work, slot));
  const progress = useStore(scope.uploadQueue, ({ activeUpload }) =>
    activeUpload?.uploadKey === attachment?.uploadKey ? activeUpload?.progress : undefined,
  );
  const [isPreparing, setIsPreparing] = useState(false);
  const [refusal, setRefusal] = useState<AttachmentRefusal | null>(null);

  async function trackPreparation(preparation: Promise<AttachmentRefusal | null>): Promise<void> {
    setRefusal(null);
    setIsPreparing(true);
    setRefusal(await preparation);
    setIsPreparing(false);
  }

  async function attachFrom(source: FileSource): Promise<void> {
    const picked = await pickFile(scope, slot, source);
    if (picked.ok) await trackPreparation(attachPickedFile(scope, slot, picked.value));
    else if (picked.failure.code !== 'cancelled') setRefusal(picked.failure.code);
  }

  async function attachCopyOf(kind: DocumentKind): Promise<AttachmentRefusal | null> {
    const original = findAttachment(scope.work.getState(), { ...slot, kind });
    const bytes = original && (await readAttachedFile(scope, original.id));
    return bytes ? attachFile(scope, slot, { bytes, format: original.format }) : 'unreadable_file';
  }

  return {
    attachment:
      attachment?.state === 'waiting' && progress !== undefined
        ? { ...attachment, state: 'uploading', progress }
        : attachment,
    isPreparing,
    refusal,
    attachFrom: (source) => void attachFrom(source),
    attachFile: (file) => void trackPreparation(attachFile(scope, slot, file)),
    attachCopyOf: (kind) => void trackPreparation(attachCopyOf(kind)),
    retry: () => dispatchAttachmentEvent(scope, { type: 'retried', slot }),
    remove() {
      setRefusal(null);
      removeFile(scope, slot);
    },
  };
}

/** A file that can still be uploaded counts as attached; one that the service refused does not. */
export function useAttachedKinds(requestId: string): DocumentKind[] {
  return useWork((work) =>
    listAttachments(work, requestId)
      .filter((attachment) => attachment.state !== 'failed' || isResumable(attachment))
      .map((attachment) => attachment.kind),
  );
}
