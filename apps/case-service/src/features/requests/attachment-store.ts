import { idSchema } from '@voter/contract';
import type { DocumentKind, FileFormat } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

export interface UploadFacts {
  id: string;
  kind: DocumentKind;
  format: FileFormat;
  byte_count: number;
  uploaded_at: Date;
}

/** The uploads that one account made for one request, among `mediaIds`. */
interface UploadSelection {
  accountId: string;
  requestId: string;
  mediaIds: string[];
}

export const uploadFactColumns = sql`id, kind, format, byte_count, uploaded_at`;

/** Clean-up deletes only unattached uploads, so the row lock decides a race with it. */
export async function attachUploads(
  transaction: Database,
  { accountId, requestId, mediaIds }: UploadSelection,
): Promise<UploadFacts[]> {
  // A client may send any text as a media id, and PostgreSQL refuses what is not a UUID.
  const ids = mediaIds.filter((mediaId) => idSchema.safeParse(mediaId).success);
  const { rows } = await sql<UploadFacts>`
    update uploads set is_attached = true
    where request_id = ${requestId} and account_id = ${accountId} and id = any(${ids})
    returning ${uploadFactColumns}
  `.execute(transaction);
  return rows;
}
