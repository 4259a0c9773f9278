import {
  findRequestErrors,
  isAbroad,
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
  // A proof of stay that was attached before a change of modality has no health data consent.
  const lacksConsent = !isAbroad(draft.modality) && !draft.hasHealthDataConsent;
  const usableKinds = attachedKinds.filter((kind) => kind !== 'stay_proof' || !lacksConsent);
  return findRequestErrors({ ...tidyDraftFields(draft.fields), mediaIds: {} }, context).filter(
    ({ path }) => !usableKinds.some((kind) => kind === path),
  );
}
