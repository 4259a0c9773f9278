import type { DocumentKind, FileFormat, PhotoWarningCode, Status } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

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

export async function insertUpload(transaction: Database, upload: NewUpload): Promise<void> {
  await transaction
    .insertInto('uploads')
    .values({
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
    })
    .execute();
}

export async function hasUploads(database: Database): Promise<boolean> {
  const row = await database.selectFrom('uploads').select('id').limit(1).executeTakeFirst();
  return row !== undefined;
}

export function findAccountUpload(
  database: Database,
  accountId: string,
  key: { id: string } | { idempotency_hash: Buffer },
): Promise<StoredUpload | undefined> {
  return database
    .selectFrom('uploads')
    .select(uploadColumns)
    .where((builder) => builder.and({ account_id: accountId, ...key }))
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

/** Counts the account's uploads that are unattached, or were made after `since`. */
export async function countLimitedUploads(
  database: Database,
  accountId: string,
  since: Date,
): Promise<number> {
  const { uploadCount } = await database
    .selectFrom('uploads')
    .select(sql<number>`count(*)::integer`.as('uploadCount'))
    .where('account_id', '=', accountId)
    .where(sql<boolean>`(not is_attached or uploaded_at > ${since})`)
    .executeTakeFirstOrThrow();
  return uploadCount;
}

/**
 * Gives the status of a request id, or null if the id is another account's. An id that was not
 * submitted is a draft, and belongs to whoever has uploads under it.
 */
export async function findOwnRequestStatus(
  database: Database,
  accountId: string,
  requestId: string,
): Promise<Status | null> {
  const { rows } = await sql<{ account_id: string; status: Status }>`
    select 1 as precedence, account_id, status from requests where id = ${requestId}
    union all
    (select 2, account_id, 'draft' from uploads where request_id = ${requestId} limit 1)
    order by precedence
  `.execute(database);
  const [owner] = rows;
  if (!owner) return 'draft';
  return owner.account_id === accountId ? owner.status : null;
}
