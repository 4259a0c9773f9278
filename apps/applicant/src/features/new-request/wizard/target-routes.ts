import { isDocumentKind, isOneOf, splitFieldPath, type Target } from '@voter/rules';
import type { WizardRoute } from '../../../navigation/wizard-routes';

export const cardKinds = ['card_front', 'card_back'] as const;

/** In screen order: the one that is optional abroad comes last. */
export const supportingKinds = ['address_proof', 'signature', 'stay_proof'] as const;

export const sectionRoutes = {
  card: 'CardDetails',
  person: 'PersonalData',
  address: 'Address',
} as const;

/** Gives the screen on which `target` is entered. */
export function getTargetRoute(target: Target): WizardRoute {
  if (isDocumentKind(target)) return isOneOf(cardKinds, target) ? 'CardPhotos' : 'Documents';
  return sectionRoutes[splitFieldPath(target)[0]];
}
