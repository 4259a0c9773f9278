import { sql } from 'kysely';
import { getViolatedConstraint, type Database } from '../../infra/database/database';
import type { Call } from '../../infra/http/principal';
import type { Sealer } from '../../infra/sealing/sealer';
import { buildPhoneUpdate } from '../accounts/account-store';
import { buildAuditInsert } from '../audit/audit-store';
import {
  buildUploadFilter,
  uploadFactColumns,
  type UploadFacts,
  type UploadSelection,
} from './attachment-store';
import { toRequestRow } from './request-row';
import type { StoredRequest } from './stored-request';

// A submission takes two round trips: one statement reads all that decides it, and one writes it.

const CONFLICT_CONSTRAINTS = [
  'requests_pkey',
  'requests_unique_folio',
  'requests_one_active',
  'requests_have_account',
];

interface AccountFacts {
  consentVersion: string | null;
  isIdTaken: boolean;
  hasActiveRequest: boolean;
}

export interface SubmissionFacts extends AccountFacts {
  uploads: UploadFacts[];
}

/** Gives null after the account's erasure. */
export async function findSubmissionFacts(
  database: Database,
  selection: UploadSelection,
  electionId: string,
): Promise<SubmissionFacts | null> {
  const { rows } = await sql<AccountFacts & (UploadFacts | { id: null })>`
    select
      consent_version as "consentVersion",
      exists (select from requests where id = ${selection.requestId}) as "isIdTaken",
      exists (
        select from requests
        where account_id = ${selection.accountId} and active_election_id = ${electionId}
      ) as "hasActiveRequest",
      ${uploadFactColumns}
    from accounts left join uploads on ${buildUploadFilter(selection)}
    where accounts.id = ${selection.accountId}
  `.execute(database);

  if (!rows[0]) return null;
  const { consentVersion, isIdTaken, hasActiveRequest } = rows[0];
  const uploads = rows.filter((row) => row.id !== null);
  return { consentVersion, isIdTaken, hasActiveRequest, uploads };
}

/**
 * Writes the request with its audit entry and notice, attaches its uploads and copies its phone to
 * the account. Gives false, having written nothing, if the folio is taken or the facts have changed.
 */
export async function insertSubmission(
  database: Database,
  sealer: Sealer,
  call: Call,
  request: StoredRequest,
): Promise<boolean> {
  const { id: requestId, accountId } = request;
  const mediaIds = [...new Set(request.documents.map(({ mediaId }) => mediaId))];
  const row = {
    ...toRequestRow(sealer, request),
    // Null if the account or an upload has just been deleted, which fails the whole statement.
    account_id: sql`(select id from account where (select count(*) from attached) = ${mediaIds.length})`,
  };

  try {
    // `attached` reads `account` so that the account is locked first, in the same order as erasure.
    await sql`
      with account as (${buildPhoneUpdate(sealer, accountId, request.person.phone)}),
      attached as (
        update uploads set is_attached = true
        where exists (select from account) and ${buildUploadFilter({ accountId, requestId, mediaIds })}
        returning id
      ),
      audit as (${buildAuditInsert(call, { action: 'request_submitted', requestId })}),
      notice as (
        insert into notices (request_id, kind, created_at) values (${requestId}, 'submitted', ${call.now})
      )
      insert into requests (${sql.raw(Object.keys(row).join(', '))})
      values (${sql.join(Object.values(row))})
    `.execute(database);
    return true;
  } catch (error) {
    if (CONFLICT_CONSTRAINTS.includes(getViolatedConstraint(error) ?? '')) return false;
    throw error;
  }
}
