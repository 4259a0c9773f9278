import type { Attachment } from '../attachments/attachment-reducer';
import { findAttachment, type UnsentWork } from '../work/unsent-work';

export interface CardPhotos {
  front: Attachment;
  back: Attachment;
  /** Changes when either side is retaken, and not when the same files are uploaded again. */
  photoIds: string;
}

/** Null until the draft has both sides. */
export function findCardPhotos(work: UnsentWork): CardPhotos | null {
  if (!work.draft) return null;
  const front = findAttachment(work, { requestId: work.draft.id, kind: 'card_front' });
  const back = findAttachment(work, { requestId: work.draft.id, kind: 'card_back' });
  return front && back && { front, back, photoIds: `${front.id} ${back.id}` };
}
