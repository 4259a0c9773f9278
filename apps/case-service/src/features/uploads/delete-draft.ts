import { runTransaction } from '../../infra/database/transaction';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { tryDeleteFiles, type DeletionCollaborators } from './delete-files';
import { deleteUnattachedUploads } from './deletion-store';
import { findOwnRequestStatus } from './upload-store';

/** A draft exists here only as its uploads and card readings, so an unknown id succeeds. */
export async function deleteDraft(
  collaborators: DeletionCollaborators,
  call: Call<ApplicantPrincipal>,
  requestId: string,
): Promise<Refusal | null> {
  const { accountId } = call.actor;
  const mediaIds = await runTransaction(collaborators.database, async (transaction) => {
    // Deleting first waits for a concurrent submission, which the status then includes.
    const deletedIds = await deleteUnattachedUploads(transaction, { accountId, requestId });
    const status = await findOwnRequestStatus(transaction, accountId, requestId);
    if (!status) return refuse('not_found');
    if (status !== 'draft') return refuse('wrong_status');
    if (deletedIds.length > 0) {
      await recordAudit(transaction, call, { action: 'draft_deleted', requestId });
    }
    return deletedIds;
  });
  if (isRefusal(mediaIds)) return mediaIds;

  await tryDeleteFiles(collaborators, mediaIds);
  return null;
}
