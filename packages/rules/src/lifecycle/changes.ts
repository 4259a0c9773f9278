import type { MediaIds } from '../documents';
import type { FieldError } from '../fields/field-error';
import {
  findRequestErrors,
  getFieldValue,
  splitFieldPath,
  tidyRequestFields,
  type FieldValue,
  type RequestContent,
  type RequestFieldsInput,
  type ValidationContext,
} from '../request-content';
import { documentKinds, fieldPaths, isDocumentKind, targets, type Target } from '../vocabulary';

/** Maps a field to its new value, and a document kind to its new `mediaId`. Null clears either. */
export type Changes = Partial<Record<Target, FieldValue>>;

/** What a supervisor may unlock on an accepted request, for a voter who moves. */
export const relocationTargets: readonly Target[] = [
  'person.email',
  'person.phone',
  'person.residenceCountry',
  ...fieldPaths.filter((path) => path.startsWith('address.')),
  'address_proof',
];

export function getTargetValue(content: RequestContent, target: Target): FieldValue {
  return isDocumentKind(target)
    ? (content.mediaIds[target] ?? null)
    : getFieldValue(content, target);
}

export function listLockedTargets(changes: Changes, editableFields: readonly Target[]): Target[] {
  return targets.filter(
    (target) => changes[target] !== undefined && !editableFields.includes(target),
  );
}

export function listChangedTargets(before: RequestContent, after: RequestContent): Target[] {
  return targets.filter(
    (target) => getTargetValue(before, target) !== getTargetValue(after, target),
  );
}

/** Gives tidy content, which may have errors; see `findIntroducedErrors`. */
export function applyChanges(content: RequestContent, changes: Changes): RequestContent {
  let fields: RequestFieldsInput = content;
  for (const path of fieldPaths) {
    const value = changes[path];
    if (value === undefined) continue;
    const [section, name] = splitFieldPath(path);
    fields = { ...fields, [section]: { ...fields[section], [name]: String(value ?? '') } };
  }

  const mediaIds: MediaIds = {};
  for (const kind of documentKinds) {
    const mediaId = changes[kind] === undefined ? content.mediaIds[kind] : changes[kind];
    if (mediaId) mediaIds[kind] = String(mediaId);
  }
  return { ...tidyRequestFields(fields), mediaIds };
}

/** Omits errors that an unchanged value already had, for example after an election's terms moved. */
export function findIntroducedErrors(
  before: RequestContent,
  after: RequestContent,
  context: ValidationContext,
): FieldError[] {
  const changedTargets = listChangedTargets(before, after);
  const previouslyInvalid = findRequestErrors(before, context).map((error) => error.path);
  return findRequestErrors(after, context).filter(
    (error) => changedTargets.includes(error.path) || !previouslyInvalid.includes(error.path),
  );
}
