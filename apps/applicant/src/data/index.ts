export {
  useAttachedKinds,
  useAttachment,
  type AttachmentControls,
  type AttachmentView,
} from './attachments/use-attachment';
export { useAttachmentPreview, useDocumentPreview } from './attachments/use-preview';
export { DataProvider } from './data-provider';
export type { Draft, DraftStep } from './drafts/draft';
export { tidyDraftFields, type DraftFieldPath, type DraftFields } from './drafts/draft-fields';
export { useCardReading, type CardReadingStatus } from './drafts/use-card-reading';
export { useDraft, useDraftActions, useDraftValue } from './drafts/use-draft';
export { useSubmission } from './drafts/use-submission';
export { usePendingLink } from './notices/pending-link';
export { usePush } from './notices/use-push';
export { useAccount } from './queries/use-account';
export { useElection, useNow } from './queries/use-election';
export type { Query } from './queries/use-query';
export { useRequest, useRequests } from './queries/use-requests';
export { useCorrection } from './requests/use-correction';
export { useRequestActions } from './requests/use-request-actions';
export { useDevice, useIsOnline } from './scope-context';
export { useAccountActions } from './session/use-account-actions';
export { useLocale } from './session/use-locale';
export { useSession, useSignIn } from './session/use-session';
export { useHasUnsavedChanges } from './work/use-work';
