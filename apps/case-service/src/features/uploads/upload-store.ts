import type { DocumentKind, FileFormat, PhotoWarningCode } from '@voter/rules';
import { sql } from 'kysely';
import { isConstraintViolation, type Database } from '../../infra/database/database';
import type { NewAuditRow } from '../audit/audit-store';
import { buildOrphanCancellation } from './deletion-store';

const PRECONDITIONS_CONSTRAINT = 'upload_preconditions';
const CONFLICT_CONSTRAINTS = ['uploads_account_id_idempotency_hash_key', PRECONDITIONS_CONSTRAINT];

export interface StoredUpload {
  mediaId: string;
  requestId: string;
  kind: DocumentKind;
  format: FileFormat;
  bytes: number;
  warnings: PhotoWarningCode[];
  uploadedAt: Date;
}

export interface NewUpload extends StoredUpload {
  accountId: string;
  fingerprint: Buffer;
  idempotencyHash: Buffer | null;
  cleanupDueAt: Date;
}

const uploadColumns = [
  'id as mediaId',
  'request_id as requestId',
  'kind',
  'format',
  'byte_count as bytes',
  'warnings',
  'uploaded_at as uploadedAt',
] as const;

/**
 * Writes the upload with its audit entry, and cancels its file's deletion. Gives false, having written
 * nothing, if the idempotency key is taken, the deletion is due, the account was erased, or its
 * `lifetime_count` has reached `maxLifetimeCount`.
 */
export async function insertUpload(
  database: Database,
  upload: NewUpload,
  auditRow: NewAuditRow,
  maxLifetimeCount: number,
): Promise<boolean> {
  const uploadInsert = database.insertInto('uploads').values({
    id: upload.mediaId,
    account_id: upload.accountId,
    request_id: upload.requestId,
    kind: upload.kind,
    format: upload.format,
    byte_count: upload.bytes,
    fingerprint: upload.fingerprint,
    warnings: upload.warnings,
    idempotency_hash: upload.idempotencyHash,
    uploaded_at: upload.uploadedAt,
    cleanup_due_at: upload.cleanupDueAt,
  });
  try {
    await sql`
      with account as (select id from accounts where id = ${upload.accountId} for key share),
      counted as (
        insert into upload_counters as counter (account_id, lifetime_count) select id, 1 from account
        on conflict (account_id) do update set lifetime_count = counter.lifetime_count + 1
        where counter.lifetime_count < ${maxLifetimeCount}
        returning account_id
      ),
      cancelled as (${buildOrphanCancellation(upload.mediaId)}),
      upload as (${uploadInsert}),
      audit as (${database.insertInto('audit_entries').values(auditRow)})
      select assert_constraint(${PRECONDITIONS_CONSTRAINT}, exists (select from counted, cancelled))
    `.execute(database);
    return true;
  } catch (error) {
    if (!isConstraintViolation(error, CONFLICT_CONSTRAINTS)) throw error;
    return false;
  }
}

export async function hasUploads(database: Database): Promise<boolean> {
  const row = await database.selectFrom('uploads').select('id').limit(1).executeTakeFirst();
  return row !== undefined;
}

export function findAccountUpload(
  database: Database,
  accountId: string,
  mediaId: string,
): Promise<StoredUpload | undefined> {
  return database
    .selectFrom('uploads')
    .select(uploadColumns)
    .where('id', '=', mediaId)
    .where('account_id', '=', accountId)
    .executeTakeFirst();
}

export function listAccountUploads(database: Database, accountId: string): Promise<StoredUpload[]> {
  return database
    .selectFrom('uploads')
    .select(uploadColumns)
    .where('account_id', '=', accountId)
    .orderBy('uploaded_at')
    .execute();
}
