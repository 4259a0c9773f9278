import type { Case } from '@voter/contract';
import {
  canRejectFor,
  canReleaseClaim,
  isClaimLive,
  listStaffActions,
  reasonCodes,
} from '@voter/rules';
import { findAccount } from '../accounts/account-store';
import { listNotices } from '../notices/notice-store';
import { presentDocument, presentRequest } from '../requests/present-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import type { StoredRequest } from '../requests/stored-request';
import { findStaffNames } from '../staff/find-staff-names';
import { listNotes } from './note-store';
import { runChecks } from './run-checks';
import { toStaffContext, type StaffCall } from './staff-call';

/** Builds the request as its applicant sees it, with all that only staff may see. */
export async function presentCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  request: StoredRequest,
): Promise<Case> {
  const { database, sealer } = collaborators;
  const { now } = call;
  const [account, checks, notes, notices] = await Promise.all([
    findAccount(database, sealer, request.accountId),
    runChecks(collaborators, request),
    listNotes(database, sealer, request.id),
    listNotices(database, request.id),
  ]);
  const claim = isClaimLive(request.claim, now) ? request.claim : null;
  const staffIds = [...notes, ...(claim ? [claim] : [])].map(({ staffId }) => staffId);
  const staffNames = await findStaffNames(database, sealer, staffIds);

  const context = toStaffContext(call, request);
  const actions: Case['actions'] = listStaffActions(context);
  if (claim && canReleaseClaim(claim, context.staff)) actions.push('release');

  return {
    ...(await presentRequest(collaborators, request, account?.locale ?? 'es')),
    checks,
    claim: claim && { ...claim, staffName: staffNames.get(claim.staffId) ?? '' },
    actions,
    rejectionReasons: reasonCodes.filter((code) => canRejectFor(code, request.observations, now)),
    applicant: account && { email: account.email, locale: account.locale },
    revisions: request.revisions,
    earlierDocuments: request.earlierDocuments.map((document) =>
      presentDocument(collaborators, request.id, document),
    ),
    notes: notes.map(({ id, staffId, createdAt, text }) => ({
      id,
      authorName: staffNames.get(staffId) ?? '',
      at: createdAt.toISOString(),
      text,
    })),
    notices,
    serverTime: now.toISOString(),
  };
}
