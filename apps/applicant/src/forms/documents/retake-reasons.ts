import type { CardReading, DocumentKind, PhotoAdviceCode, PhotoWarningCode } from '@voter/rules';
import type { AttachmentView } from '../../data';

/** Merges what the card reader and the upload's own check found wrong with a photo. */
export function listRetakeReasons(
  kind: DocumentKind,
  attachment: AttachmentView | null,
  cardAdvice: CardReading['advice'],
): (PhotoAdviceCode | PhotoWarningCode)[] {
  const advice = cardAdvice.filter(({ side }) => kind === `card_${side}`).map(({ code }) => code);
  const warnings = attachment?.state === 'uploaded' ? attachment.warnings : [];
  return [...new Set([...advice, ...warnings])];
}
