import { useSWRConfig } from 'swr';
import type { SendResult } from '../attachments/send-with-uploads';
import { useAccountScope } from '../scope-context';
import type { SubmittedRequest } from '../work/unsent-work';
import { useWork } from '../work/use-work';
import { ELECTION_KEY } from '../queries/use-election';
import { getCacheKey } from '../storage/storage-keys';
import { submitDraft } from './submit-draft';

interface SubmissionControls {
  submitDraft: () => Promise<SendResult<SubmittedRequest>>;
  /** Set as the draft disappears, also when a lost reply is recovered or another tab submits. */
  lastSubmission: SubmittedRequest | null;
}

export function useSubmission(): SubmissionControls {
  const scope = useAccountScope();
  const { mutate } = useSWRConfig();

  return {
    lastSubmission: useWork((work) => work.lastSubmission),
    async submitDraft() {
      const result = await submitDraft(scope);
      if (!result.ok) {
        // A deadline may have moved, or another device may have submitted.
        void mutate(ELECTION_KEY);
        void mutate(getCacheKey(scope.userId, 'requests'));
      }
      return result;
    },
  };
}
