import { isOneOf, type Target } from '../vocabulary';

/** Defects that the applicant can cure. Each can reject only after it was raised as an observation. */
export const observationReasons = [
  'unreadable',
  'incomplete',
  'wrong_document',
  'too_old',
  'address_differs',
  'signature_differs',
  'signature_copied',
  'data_differs',
  'needs_confirmation',
] as const;
export type ObservationReason = (typeof observationReasons)[number];

export const reasonCodes = [
  ...observationReasons,
  'not_eligible',
  'duplicate',
  'unanswered',
] as const;
export type ReasonCode = (typeof reasonCodes)[number];

export function isCurable(reasonCode: ReasonCode): reasonCode is ObservationReason {
  return isOneOf(observationReasons, reasonCode);
}

/** The reasons that fit `target`, most frequent first. */
export function suggestReasons(target: Target): ObservationReason[] {
  switch (target) {
    case 'signature':
      return ['signature_differs', 'unreadable', 'signature_copied', 'wrong_document'];
    case 'address_proof':
      return [
        'too_old',
        'unreadable',
        'address_differs',
        'incomplete',
        'wrong_document',
        'needs_confirmation',
      ];
    case 'card_front':
    case 'card_back':
    case 'stay_proof':
      return ['unreadable', 'incomplete', 'wrong_document', 'needs_confirmation'];
    case 'person.email':
    case 'person.phone':
      return ['needs_confirmation'];
    default:
      return ['data_differs', 'needs_confirmation'];
  }
}
