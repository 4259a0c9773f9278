import type { DocumentKind, FileFormat, PhotoWarningCode } from '@voter/rules';
import type { Database } from '../../infra/database/database';
import type { NewAuditRow } from '../audit/audit-store';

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

export async function insertUpload(
  transaction: Database,
  upload: NewUpload,
  auditRow: NewAuditRow,
): Promise<void> {
  await transaction
    .with('audit', (builder) => builder.insertInto('audit_entries').values(auditRow))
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
