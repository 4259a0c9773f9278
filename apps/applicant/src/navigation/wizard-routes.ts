import type { Draft, DraftStep } from '../data';

export const wizardRoutes = [
  'Modality',
  'CardPhotos',
  'CardDetails',
  'PersonalData',
  'Address',
  'Documents',
  'Review',
] as const;
export type WizardRoute = (typeof wizardRoutes)[number];

/** The card step has two screens. */
export const stepsByRoute: Record<WizardRoute, DraftStep> = {
  Modality: 'modality',
  CardPhotos: 'card',
  CardDetails: 'card',
  PersonalData: 'person',
  Address: 'address',
  Documents: 'documents',
  Review: 'review',
};

export function getResumeRoute({ step, fields, isSubmissionPending }: Draft): WizardRoute {
  if (isSubmissionPending) return 'Review';
  if (step === 'card' && Object.values(fields.card).some(Boolean)) return 'CardDetails';
  return wizardRoutes.find((route) => stepsByRoute[route] === step) ?? 'Modality';
}
