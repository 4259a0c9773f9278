import { fail, isTransient, succeed, type FailureCode, type Result } from '@voter/client';
import { documentKinds, type MediaIds } from '@voter/rules';
import type { AccountScope } from '../account-scope';
import { sendWithUploads, type SendResult } from '../attachments/send-with-uploads';
import { completeDraft, type SubmittedRequest } from '../work/unsent-work';
import { tidyDraftFields } from './draft-fields';
import { updateDraft } from './update-draft';

/** Keeps any tab from asking about a submission that is still in flight. */
const SUBMISSION_LOCK = 'submission';

export function submitDraft(scope: AccountScope): Promise<SendResult<SubmittedRequest>> {
  return scope.device.runExclusive(SUBMISSION_LOCK, async () => {
    await scope.work.sync();
    const { draft, lastSubmission } = scope.work.getState();
    if (!draft) return lastSubmission ? succeed(lastSubmission) : fail('not_found');
    if (!scope.device.isOnline.get()) return fail('network');
    return sendWithUploads(scope, draft.id, (mediaIds) => postDraft(scope, mediaIds));
  });
}

/** Asks the service whether it took a submission that got no answer. */
export function resolvePendingSubmission(scope: AccountScope): Promise<Result<unknown>> {
  return scope.device.runExclusive(SUBMISSION_LOCK, async () => {
    await scope.work.sync();
    const { draft } = scope.work.getState();
    if (!draft?.isSubmissionPending) return succeed(null);

    const result = await scope.client.call('GET /requests/:id', { params: { id: draft.id } });
    await recordOutcome(scope, result);
    return result;
  });
}

async function postDraft(
  scope: AccountScope,
  mediaIds: MediaIds,
): Promise<Result<SubmittedRequest>> {
  const { draft } = scope.work.getState();
  const electionId = scope.election.getState().value?.id;
  if (!draft || !electionId) return fail('not_found');

  const documents = documentKinds.flatMap((kind) =>
    mediaIds[kind] ? [{ kind, mediaId: mediaIds[kind] }] : [],
  );
  const { id, modality, fields } = draft;
  const body = { id, electionId, modality, ...tidyDraftFields(fields), documents };

  // Saved first, because the app may close before the answer comes.
  updateDraft(scope, (current) => ({ ...current, isSubmissionPending: true }));
  await scope.work.sync();

  const idempotencyKey = scope.getIdempotencyKey(body);
  const result = await scope.client.call('POST /requests', { body, idempotencyKey });
  await recordOutcome(scope, result);
  return result;
}

async function recordOutcome(scope: AccountScope, result: Result<SubmittedRequest>): Promise<void> {
  if (result.ok) {
    scope.work.update((work) => completeDraft(work, result.value));
  } else if (provesNotSubmitted(result.failure.code)) {
    updateDraft(scope, (draft) => ({ ...draft, isSubmissionPending: false }));
  }
  await scope.work.sync();
}

function provesNotSubmitted(code: FailureCode): boolean {
  return !isTransient(code) && code !== 'unauthenticated' && code !== 'already_submitted';
}
