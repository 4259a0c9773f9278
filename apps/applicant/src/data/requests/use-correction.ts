import type { Result } from '@voter/client';
import type { VoterRequest } from '@voter/contract';
import { getTargetValue, type Changes, type MediaIds, type Target } from '@voter/rules';
import { useMemo } from 'react';
import { sendWithUploads, type SendResult } from '../attachments/send-with-uploads';
import { useAttachedKinds } from '../attachments/use-attachment';
import {
  copyRequestFields,
  patchFields,
  tidyDraftFields,
  type DraftFieldPath,
  type DraftFields,
} from '../drafts/draft-fields';
import { useApplyWriteResult } from '../queries/use-requests';
import { useAccountScope } from '../scope-context';
import { removeRequestWork, type Correction } from '../work/unsent-work';
import { useWork } from '../work/use-work';

interface CorrectionControls {
  /** The request's values, overlaid with what the person typed. */
  fields: DraftFields;
  replies: Correction['replies'];
  changedTargets: Target[];
  saveField: (path: DraftFieldPath, value: string) => void;
  saveReply: (observationId: string, text: string) => void;
  sendResponses: () => Promise<SendResult<VoterRequest>>;
  sendEdit: () => Promise<SendResult<VoterRequest>>;
}

const emptyCorrection: Correction = { fields: {}, replies: {} };

export function useCorrection(request: VoterRequest): CorrectionControls {
  const { id, version } = request;
  const scope = useAccountScope();
  const applyWriteResult = useApplyWriteResult();
  const correction = useWork((work) => work.corrections[id] ?? emptyCorrection);
  const attachedKinds: Target[] = useAttachedKinds(id);
  const fields = useMemo(
    () => patchFields(copyRequestFields(request), correction.fields),
    [request, correction.fields],
  );
  const fieldChanges = collectChanges(request, fields, {});

  function saveEntry(part: keyof Correction, name: string, value: string): void {
    scope.work.update((work) => {
      const current = work.corrections[id] ?? emptyCorrection;
      const updated = { ...current, [part]: { ...current[part], [name]: value } };
      return { ...work, corrections: { ...work.corrections, [id]: updated } };
    });
  }

  async function sendChanges(
    send: (changes: Changes) => Promise<Result<VoterRequest>>,
  ): Promise<SendResult<VoterRequest>> {
    const result = await sendWithUploads(scope, id, (mediaIds) =>
      send(collectChanges(request, fields, mediaIds)),
    );
    await applyWriteResult(result);
    if (result.ok) scope.work.update((work) => removeRequestWork(work, id));
    return result;
  }

  return {
    fields,
    replies: correction.replies,
    changedTargets: request.editableFields.filter(
      (target) => target in fieldChanges || attachedKinds.includes(target),
    ),
    saveField: (path, value) => saveEntry('fields', path, value),
    saveReply: (observationId, text) => saveEntry('replies', observationId, text),
    sendResponses: () =>
      sendChanges((changes) => {
        const replies = collectReplies(request, correction);
        const write = { params: { id }, body: { version, changes, replies } };
        const idempotencyKey = scope.getIdempotencyKey(write);
        return scope.client.call('POST /requests/:id/responses', { ...write, idempotencyKey });
      }),
    sendEdit: () =>
      sendChanges((changes) => {
        const write = { params: { id }, body: { version, changes } };
        const idempotencyKey = scope.getIdempotencyKey(write);
        return scope.client.call('PATCH /requests/:id', { ...write, idempotencyKey });
      }),
  };
}

/** `mediaIds` holds only the replacements. */
function collectChanges(request: VoterRequest, fields: DraftFields, mediaIds: MediaIds): Changes {
  const before = { ...request, mediaIds: {} };
  const after = { ...tidyDraftFields(fields), mediaIds };
  return Object.fromEntries(
    request.editableFields
      .filter((target) => getTargetValue(before, target) !== getTargetValue(after, target))
      .map((target) => [target, getTargetValue(after, target)]),
  );
}

function collectReplies(
  { observations }: VoterRequest,
  { replies }: Correction,
): { observationId: string; reply: string }[] {
  return observations
    .filter(({ state }) => state === 'open')
    .map(({ id }) => ({ observationId: id, reply: replies[id] ?? '' }));
}
