import { idSchema } from '@voter/contract';
import type { DocumentKind, FileFormat } from '@voter/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database/database';

export interface UploadFacts {
  id: string;
  kind: DocumentKind;
  format: FileFormat;
  byte_count: number;
  uploaded_at: Date;
}

/** The uploads that one account made for one request, among `mediaIds`. */
export interface UploadSelection {
  accountId: string;
  requestId: string;
  mediaIds: string[];
}

export const uploadFactColumns = sql`uploads.id, kind, format, byte_count, uploaded_at`;

export function buildUploadFilter({
  accountId,
  requestId,
  mediaIds,
}: UploadSelection): RawBuilder<boolean> {
  // A client may send any text as a media id, and PostgreSQL refuses what is not a UUID.
  const ids = mediaIds.filter((mediaId) => idSchema.safeParse(mediaId).success);
  return sql`
    uploads.request_id = ${requestId} and uploads.account_id = ${accountId} and uploads.id = any(${ids})
  `;
}

/** Clean-up deletes only unattached uploads, so the row lock decides a race with it. */
export async function attachUploads(
  transaction: Database,
  selection: UploadSelection,
): Promise<UploadFacts[]> {
  const { rows } = await sql<UploadFacts>`
    update uploads set is_attached = true where ${buildUploadFilter(selection)}
    returning ${uploadFactColumns}
  `.execute(transaction);
  return rows;
}
