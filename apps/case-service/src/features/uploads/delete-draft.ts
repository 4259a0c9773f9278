import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { findRequestOwner } from './admission-store';
import { tryDeleteFiles, type DeletionCollaborators } from './delete-files';
import { deleteUnattachedUploads } from './deletion-store';
import { getOwnStatus } from './own-status';

/** A draft exists here only as its uploads and card readings, so an unknown id succeeds. */
export async function deleteDraft(
  collaborators: DeletionCollaborators,
  call: Call<ApplicantPrincipal>,
  requestId: string,
): Promise<Refusal | null> {
  const { accountId } = call.actor;
  let deletedIds: string[] = [];
  const refusal = await writeOnce(
    collaborators.database,
    call.idempotencyKey,
    async (transaction) => {
      // Deleting first waits for a concurrent submission, which the status then includes.
      deletedIds = await deleteUnattachedUploads(transaction, { accountId, requestId });
      const status = getOwnStatus(await findRequestOwner(transaction, requestId), accountId);
      if (!status) return refuse('not_found');
      if (status !== 'draft') return refuse('wrong_status');
      if (deletedIds.length > 0) {
        await recordAudit(transaction, call, { action: 'draft_deleted', requestId });
      }
      return null;
    },
  );
  if (refusal) return refusal;

  await tryDeleteFiles(collaborators, deletedIds);
  return null;
}
