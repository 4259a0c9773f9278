import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../infra/database/database';

const BATCH_SIZE = 500;

/**
 * Precedes the write of a file, so that the file is deleted if its upload is never recorded.
 * The delay is on the database's clock: moving the service's clock must not cut a write short.
 */
export async function scheduleOrphanDeletion(database: Database, mediaId: string): Promise<void> {
  await database
    .insertInto('file_deletions')
    .values({ media_id: mediaId, due_at: sql`now() + interval '1 hour'` })
    .execute();
}

/** The statement returns no row if the deletion is already due, in which case the file may be gone. */
export function buildOrphanCancellation(mediaId: string): RawBuilder<unknown> {
  return sql`
    delete from file_deletions where media_id = ${mediaId} and due_at > clock_timestamp()
    returning media_id
  `;
}

export async function listDueFileDeletions(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('file_deletions')
    .select('media_id')
    .where('due_at', '<=', sql<Date>`now()`)
    .orderBy('due_at')
    .limit(BATCH_SIZE)
    .execute();
  return rows.map((row) => row.media_id);
}

export async function completeFileDeletions(database: Database, mediaIds: string[]): Promise<void> {
  await sql`delete from file_deletions where media_id = any(${mediaIds})`.execute(database);
}

/** Deletes an account's unattached uploads: those of one request id, or else all of them. */
export function deleteUnattachedUploads(
  database: Database,
  { accountId, requestId }: { accountId: string; requestId?: string },
): Promise<string[]> {
  const isInScope = requestId ? sql`request_id = ${requestId}` : sql`true`;
  return deleteUploads(
    database,
    sql`account_id = ${accountId} and not is_attached and ${isInScope}`,
  );
}

export function deleteRequestUploads(database: Database, requestIds: string[]): Promise<string[]> {
  return deleteUploads(database, sql`request_id = any(${requestIds})`);
}

/** Deletes the unattached among a batch of uploads that are due. Gives the size of the batch. */
export async function expireUploadBatch(transaction: Database, now: Date): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    update uploads set cleanup_due_at = null
    where id = any(array(
      select id from uploads where cleanup_due_at <= ${now}
      order by cleanup_due_at limit ${sql.lit(BATCH_SIZE)} for update skip locked
    ))
    returning id
  `.execute(transaction);
  const mediaIds = rows.map((row) => row.id);
  await deleteUploads(transaction, sql`id = any(${mediaIds}) and not is_attached`);
  return mediaIds.length;
}

/** Deletes rows with their card readings, and queues their files. Gives the media ids. */
async function deleteUploads(database: Database, filter: Expression<SqlBool>): Promise<string[]> {
  const { rows } = await sql<{ media_id: string }>`
    with deleted as (delete from uploads where ${filter} returning id)
    insert into file_deletions (media_id) select id from deleted returning media_id
  `.execute(database);
  return rows.map((row) => row.media_id);
}
