import type { RequestDocument, VoterRequest } from '@voter/contract';
import { detectFileFormat, fieldPaths, isJustification } from '@voter/rules';
import type { AccountScope } from '../account-scope';
import { attachFile } from '../attachments/attach-file';
import { getServerTime } from '../queries/use-election';
import { downloadDocument } from '../requests/download-document';
import { findAttachment } from '../work/unsent-work';
import { applyProvenAddress, createDraft, type Draft } from './draft';
import { copyRequestFields } from './draft-fields';
import { addDraft, updateDraft } from './update-draft';

/** Starts a draft with an earlier request's data. A slot whose download fails stays empty. */
export async function startDraftFrom(scope: AccountScope, request: VoterRequest): Promise<void> {
  if (scope.work.getState().draft) return;

  const requestId = scope.device.createId();
  const fields = copyRequestFields(request);
  const emptyDraft = createDraft(requestId, request.modality, getServerTime(scope));
  // Marked as touched, or reading the same photos again would undo earlier corrections.
  const draft: Draft = { ...emptyDraft, step: 'modality', fields, touchedFields: [...fieldPaths] };
  addDraft(scope, draft);

  const documents = request.documents.filter((document) => isReusable(document, request));
  await Promise.all(documents.map((document) => copyDocument(scope, draft, document)));
}

function isReusable(
  { kind, state }: RequestDocument,
  { modality, observations, rejection }: VoterRequest,
): boolean {
  const causedRejection = observations.some(
    ({ target, reasonCode }) => target === kind && reasonCode === rejection?.reasonCode,
  );
  // An early vote's justification may be health data, which needs consent for each request.
  return state !== 'rejected' && !isJustification(kind, modality) && !causedRejection;
}

async function copyDocument(
  scope: AccountScope,
  initialDraft: Draft,
  document: RequestDocument,
): Promise<void> {
  const result = await downloadDocument(scope.client, document);
  const format = result.ok && detectFileFormat(result.value);
  if (!format) return;

  // During the download, the person may have deleted or edited the draft, or filled the slot.
  const slot = { requestId: initialDraft.id, kind: document.kind };
  const work = scope.work.getState();
  if (work.draft?.id !== initialDraft.id || findAttachment(work, slot)) return;
  if (isJustification(slot.kind, work.draft.modality)) return;

  const refusal = await attachFile(scope, slot, { bytes: result.value, format });
  if (!refusal && slot.kind === 'address_proof') {
    updateDraft(scope, (draft) => applyProvenAddress(draft, initialDraft.fields.address));
  }
}
