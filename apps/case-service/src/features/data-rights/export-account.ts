import type { AccountExport } from '@voter/contract';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, type Refusal } from '../../infra/refusal';
import { readAccount } from '../accounts/read-account';
import { recordAudit } from '../audit/audit-store';
import { listAccountCardReadings } from '../card-readings/card-reading-store';
import { listNotices } from '../notices/notice-store';
import { presentRequest } from '../requests/present-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { listOwnRequests } from '../requests/request-store';
import { signMediaUrl } from '../uploads/media-url';
import { listAccountUploads } from '../uploads/upload-store';
import { listActivity, summarizeSignIn } from './export-store';

/** Leaves out internal notes and automatic checks, which can describe other people's requests. */
export async function exportAccount(
  collaborators: RequestCollaborators,
  call: Call<ApplicantPrincipal>,
): Promise<AccountExport | Refusal> {
  const { database, sealer } = collaborators;
  const { accountId } = call.actor;
  const account = await readAccount(collaborators, accountId);
  if (isRefusal(account)) return account;
  await recordAudit(database, call, { action: 'account_exported' });

  const requests = await exportRequests(collaborators, accountId);
  const requestIds = requests.map(({ id }) => id);
  const uploads = await listAccountUploads(database, accountId);
  const cardReadings = await listAccountCardReadings(database, sealer, accountId);
  return {
    exportedAt: call.now.toISOString(),
    account,
    signIn: await summarizeSignIn(database, account.authUserId),
    requests,
    uploads: uploads.map((upload) => ({
      ...upload,
      uploadedAt: upload.uploadedAt.toISOString(),
      url: signMediaUrl(collaborators, upload.mediaId),
    })),
    cardReadings: cardReadings.map(({ reading, readAt, ...imageIds }) => ({
      ...imageIds,
      ...reading,
      readAt: readAt.toISOString(),
    })),
    activity: await listActivity(database, accountId, requestIds),
  };
}

async function exportRequests(
  collaborators: RequestCollaborators,
  accountId: string,
): Promise<AccountExport['requests']> {
  const { database, sealer } = collaborators;
  const ownRequests = await listOwnRequests(database, sealer, accountId);
  return Promise.all(
    ownRequests.map(async ({ request, locale }) => ({
      ...(await presentRequest(collaborators, request, locale)),
      revisions: request.revisions,
      notices: await listNotices(database, request.id),
    })),
  );
}
