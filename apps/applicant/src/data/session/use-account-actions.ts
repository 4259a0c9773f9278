import type { Result } from '@voter/client';
import { useAccountScope } from '../scope-context';
import { shareFile, type ShareResult } from '../share-file';
import { hasUnsentWork } from '../work/unsent-work';
import { useWork } from '../work/use-work';
import { deleteLocalData, signOut } from './sign-out';

interface AccountActions {
  hasUnsentWork: boolean;
  /** False while the outcome of a submission is unknown. */
  canDeleteDraft: boolean;
  signOut: (choice: { keepDraft: boolean }) => Promise<void>;
  deleteLocalData: () => Promise<void>;
  exportAccount: () => Promise<ShareResult>;
  deleteAccount: () => Promise<Result<undefined>>;
}

export function useAccountActions(): AccountActions {
  const scope = useAccountScope();
  const canDeleteDraft = useWork(({ draft }) => !draft?.isSubmissionPending);
  return {
    hasUnsentWork: useWork(hasUnsentWork),
    canDeleteDraft,
    signOut: ({ keepDraft }) => signOut(scope, keepDraft || !canDeleteDraft),
    deleteLocalData: () => deleteLocalData(scope),
    async exportAccount() {
      const result = await scope.client.call('GET /account/export');
      if (!result.ok) return result;
      return shareFile(scope.device, {
        name: 'registro-voto.json',
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(JSON.stringify(result.value, null, 2)),
      });
    },
    async deleteAccount() {
      const result = await scope.client.call('DELETE /account');
      if (result.ok) await signOut(scope, false);
      return result;
    },
  };
}
