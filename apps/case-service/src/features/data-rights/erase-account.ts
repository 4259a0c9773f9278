import { blocksErasure } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { deleteAccount, lockAccount } from '../accounts/account-store';
import { recordAudit } from '../audit/audit-store';
import { listOwnRequests } from '../requests/request-store';
import { tryDeleteFiles, type DeletionCollaborators } from '../uploads/delete-files';
import { deleteUnattachedUploads } from '../uploads/deletion-store';

/** Submitted requests and their files are the authority's records, and stay until retention. */
export async function eraseAccount(
  collaborators: DeletionCollaborators & Pick<Collaborators, 'elections' | 'sealer'>,
  call: Call<ApplicantPrincipal>,
): Promise<Refusal | null> {
  const { database, elections, sealer } = collaborators;
  const { accountId } = call.actor;
  let mediaIds: string[] = [];

  const refusal = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    // Submitting and uploading lock the same row, so neither can follow the check below.
    if (!(await lockAccount(transaction, accountId))) return refuse('unauthenticated');
    for (const { request } of await listOwnRequests(transaction, sealer, accountId)) {
      const election = await elections.getElection(request.electionId);
      if (blocksErasure({ request, election, now: call.now })) return refuse('wrong_status');
    }

    mediaIds = await deleteUnattachedUploads(transaction, { accountId });
    // The password, the sessions and the push tickets go with it, by cascade.
    await deleteAccount(transaction, accountId);
    await recordAudit(transaction, call, { action: 'account_erased' });
    return null;
  });
  if (refusal) return refusal;

  await tryDeleteFiles(collaborators, mediaIds);
  return null;
}
