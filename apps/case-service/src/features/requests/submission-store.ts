import { sql } from 'kysely';
import { buildIdArray, createBatchedQuery } from '../../infra/database/batching';
import { isConstraintViolation, type Database } from '../../infra/database/database';
import type { RequestRow } from '../../infra/database/tables/requests';
import type { Call } from '../../infra/http/principal';
import type { Sealer } from '../../infra/sealing/sealer';
import { buildPhoneUpdate, sealAccountField, type SealedPhone } from '../accounts/account-store';
import { toAuditRow, type NewAuditRow } from '../audit/audit-store';
import { toRequestRow } from './request-row';
import type { StoredRequest } from './stored-request';

/** Violated if an account or an upload was deleted after the submission's facts were read. */
const ROWS_EXIST_CONSTRAINT = 'submission_rows_exist';

const CONFLICT_CONSTRAINTS = [
  'requests_pkey',
  'requests_unique_folio',
  'requests_one_active',
  ROWS_EXIST_CONSTRAINT,
];

interface SubmissionRows {
  request: RequestRow;
  auditEntry: NewAuditRow;
  phone: SealedPhone;
  mediaIds: string[];
}

const insertInBatch = createBatchedQuery(insertSubmissions, { delaysUnderLoad: true });

/**
 * Writes the request with its audit entry and notice, attaches its uploads and copies its phone to
 * the account. Gives false, having written nothing, if the folio is taken or the facts have changed.
 */
export function insertSubmission(
  database: Database,
  sealer: Sealer,
  call: Call,
  request: StoredRequest,
): Promise<boolean> {
  const { id: requestId, accountId, person, documents } = request;
  return insertInBatch(database, {
    request: toRequestRow(sealer, request),
    auditEntry: toAuditRow(call, { action: 'request_submitted', requestId }),
    phone: { accountId, sealed: sealAccountField(sealer, accountId, 'phone', person.phone) },
    mediaIds: [...new Set(documents.map(({ mediaId }) => mediaId))],
  });
}

async function insertSubmissions(
  database: Database,
  submissions: readonly SubmissionRows[],
): Promise<boolean[]> {
  try {
    await insertAllOrNone(database, submissions);
    return submissions.map(() => true);
  } catch (error) {
    if (!isConstraintViolation(error, CONFLICT_CONSTRAINTS)) throw error;
    if (submissions.length === 1) return [false];
    // One applicant's conflict must not fail the others.
    const results = submissions.map((submission) => insertSubmissions(database, [submission]));
    return (await Promise.all(results)).flat();
  }
}

async function insertAllOrNone(
  database: Database,
  submissions: readonly SubmissionRows[],
): Promise<void> {
  const phones = submissions.map(({ phone }) => phone);
  const mediaIds = submissions.flatMap((submission) => submission.mediaIds);
  const requests = submissions.map(({ request }) => request);
  const auditEntries = submissions.map(({ auditEntry }) => auditEntry);

  const hasAllAccounts = sql`(select count(*) from account) = ${submissions.length}`;
  const hasAllUploads = sql`(select count(*) from attached) = ${mediaIds.length}`;

  // `attached` reads `account` so that the accounts are locked first, in the same order as erasure.
  await sql`
    with account as (${buildPhoneUpdate(phones)}),
    attached as (
      update uploads set is_attached = true
      where ${hasAllAccounts} and id = any(${buildIdArray(mediaIds)})
      returning id
    ),
    request as (${database.insertInto('requests').values(requests)} returning id, submitted_at),
    audit as (${database.insertInto('audit_entries').values(auditEntries)}),
    notice as (
      insert into notices (request_id, kind, created_at)
      select id, 'submitted', submitted_at from request
    )
    select assert_constraint(${ROWS_EXIST_CONSTRAINT}, ${hasAllAccounts} and ${hasAllUploads})
  `.execute(database);
}
