import { useEffect } from 'react';
import { deleteDraftUploads } from '../drafts/delete-draft-uploads';
import { applyContact } from '../drafts/draft';
import { resolvePendingSubmission } from '../drafts/submit-draft';
import { updateDraft } from '../drafts/update-draft';
import { useAccount } from '../queries/use-account';
import { useBackgroundTask } from '../queries/use-background-task';
import { useRequests } from '../queries/use-requests';
import { useAccountScope } from '../scope-context';
import { reconcileWork } from './unsent-work';
import { useWork } from './use-work';

/** Keeps the unsent work and the service's records in agreement. */
export function useWorkSync(): void {
  useReconciliation();
  useSubmissionCheck();
  useDraftDeletion();
  useContactPrefill();
}

function useReconciliation(): void {
  const { work, requests, device } = useAccountScope();
  const { refresh } = useRequests();
  const lastSubmissionId = useWork(({ lastSubmission }) => lastSubmission?.id);

  useEffect(
    () =>
      requests.subscribe(({ value = [] }) => {
        work.update((state) => value.reduce(reconcileWork, state));
      }),
    [requests, work],
  );
  useEffect(() => {
    if (lastSubmissionId) void refresh();
  }, [lastSubmissionId, refresh]);
  useEffect(() => device.push?.onReceive(() => void refresh()), [device, refresh]);
}

function useSubmissionCheck(): void {
  const scope = useAccountScope();
  const draftId = useWork(({ draft }) => (draft?.isSubmissionPending ? draft.id : null));
  useBackgroundTask(draftId ? ['submission-check', draftId] : null, () =>
    resolvePendingSubmission(scope),
  );
}

function useDraftDeletion(): void {
  const scope = useAccountScope();
  const id = useWork(({ deletedDraftIds }) => deletedDraftIds[0] ?? '');

  useBackgroundTask(id ? ['draft-deletion', id] : null, () => deleteDraftUploads(scope, id));
}

function useContactPrefill(): void {
  const scope = useAccountScope();
  const draftId = useWork(({ draft }) => draft?.id);
  const { email, phone = null } = useAccount().data ?? {};

  useEffect(() => {
    if (draftId && email) updateDraft(scope, (draft) => applyContact(draft, { email, phone }));
  }, [scope, draftId, email, phone]);
}
