import type { AccountScope } from '../account-scope';
import { getServerTime } from '../queries/use-election';
import type { Draft } from './draft';

/** Changes the draft that exists now, and no draft that another tab puts in its place. */
export function updateDraft({ work }: AccountScope, change: (draft: Draft) => Draft): void {
  const draftId = work.getState().draft?.id;
  work.update((state) =>
    state.draft && state.draft.id === draftId ? { ...state, draft: change(state.draft) } : state,
  );
}

/** Like `updateDraft`, for content, which is frozen while a submission is pending. */
export function editDraft(scope: AccountScope, change: (draft: Draft) => Draft): void {
  const updatedAt = getServerTime(scope).toISOString();
  updateDraft(scope, (draft) =>
    draft.isSubmissionPending ? draft : { ...change(draft), updatedAt },
  );
}

/** Never replaces an existing draft. */
export function addDraft({ work }: AccountScope, draft: Draft): void {
  work.update((state) => (state.draft ? state : { ...state, draft, lastSubmission: null }));
}
