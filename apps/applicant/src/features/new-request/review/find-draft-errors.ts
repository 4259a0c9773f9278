import {
  findRequestErrors,
  isJustification,
  type DocumentKind,
  type FieldError,
  type ValidationContext,
} from '@voter/rules';
import { tidyDraftFields, type Draft } from '../../../data';

/** A file that waits for a connection counts as attached, although it has no `mediaId` yet. */
export function findDraftErrors(
  draft: Draft,
  attachedKinds: readonly DocumentKind[],
  context: ValidationContext,
): FieldError[] {
  const usableKinds = attachedKinds.filter(
    (kind) => !isJustification(kind, draft.modality) || draft.hasHealthDataConsent,
  );
  return findRequestErrors({ ...tidyDraftFields(draft.fields), mediaIds: {} }, context).filter(
    ({ path }) => !usableKinds.some((kind) => kind === path),
  );
}
