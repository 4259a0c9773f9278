import type { RequestDocument, VoterRequest } from '@voter/contract';
import { detectFileFormat, fieldPaths, isJustification } from '@voter/rules';
import type { AccountScope } from '../account-scope';
import { attachFile } from '../attachments/attach-file';
import { getServerTime } from '../queries/use-election';
import { downloadDocument } from '../requests/download-document';
import { findAttachment } from '../work/unsent-work';
import { createDraft } from './draft';
import { copyRequestFields } from './draft-fields';
import { addDraft, updateDraft } from './update-draft';

/** Starts a draft with an earlier request's data. A slot whose download fails stays empty. */
export async function startDraftFrom(scope: AccountScope, request: VoterRequest): Promise<void> {
  if (scope.work.getState().draft) return;

  const requestId = scope.device.createId();
  const fields = copyRequestFields(request);
  const emptyDraft = createDraft(requestId, request.modality, getServerTime(scope));
  // Marked as touched, or reading the same photos again would undo earlier corrections.
  addDraft(scope, { ...emptyDraft, step: 'modality', fields, touchedFields: [...fieldPaths] });

  const documents = request.documents.filter((document) => isReusable(document, request));
  await Promise.all(documents.map((document) => copyDocument(scope, requestId, document)));

  const work = scope.work.getState();
  if (work.draft?.id === requestId && findAttachment(work, { requestId, kind: 'address_proof' })) {
    updateDraft(scope, (draft) => ({ ...draft, provenAddress: fields.address }));
  }
}

function isReusable(
  { kind, state }: RequestDocument,
  { modality, observations, rejection }: VoterRequest,
): boolean {
  // An early vote's justification may be health data, which needs consent for each request.
  const causedRejection = observations.some(
    ({ target, reasonCode }) => target === kind && reasonCode === rejection?.reasonCode,
  );
  return state !== 'rejected' && !isJustification(kind, modality) && !causedRejection;
}

async function copyDocument(
  scope: AccountScope,
  requestId: string,
  document: RequestDocument,
): Promise<void> {
  const result = await downloadDocument(scope.client, document);
  const format = result.ok && detectFileFormat(result.value);
  const slot = { requestId, kind: document.kind };
  const work = scope.work.getState();
  // During the download, the person may have filled the slot or deleted the draft.
  if (!format || work.draft?.id !== requestId || findAttachment(work, slot)) return;
  await attachFile(scope, slot, { bytes: result.value, format });
}
