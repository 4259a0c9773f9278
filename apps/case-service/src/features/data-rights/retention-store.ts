import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

const BATCH_SIZE = 500;

export interface RetainedRecords {
  requestCount: number;
  fileCount: number;
}

/** Counts the election's requests that still hold personal data, and their files. */
export function countRetainedRecords(
  database: Database,
  electionId: string,
): Promise<RetainedRecords> {
  return database
    .selectFrom('requests')
    .leftJoin('uploads', 'uploads.request_id', 'requests.id')
    .select([
      sql<number>`count(distinct requests.id)::integer`.as('requestCount'),
      sql<number>`count(uploads.id)::integer`.as('fileCount'),
    ])
    .where('election_id', '=', electionId)
    .where('sealed', 'is not', null)
    .executeTakeFirstOrThrow();
}

/** Locks the next requests after `afterId` that still hold personal data, and gives their ids. */
export async function lockRetainedRequests(
  transaction: Database,
  electionId: string,
  afterId: string | undefined,
): Promise<string[]> {
  const query = transaction
    .selectFrom('requests')
    .select('id')
    .where('election_id', '=', electionId)
    .where('sealed', 'is not', null)
    .orderBy('id')
    .limit(BATCH_SIZE)
    .forUpdate();
  const rows = await (afterId ? query.where('id', '>', afterId) : query).execute();
  return rows.map(({ id }) => id);
}

/** Keeps only the plain columns that counts are made from. */
export async function anonymizeRequests(transaction: Database, ids: string[]): Promise<void> {
  const anyId = sql<string>`any(${ids})`;
  await transaction
    .updateTable('requests')
    .set({
      // The column cannot be null, and a random id leads to no account.
      account_id: sql`gen_random_uuid()`,
      sealed: null,
      voter_key_hash: null,
      population_code_hash: null,
      email_hash: null,
      name_hash: null,
      // Without these, no queue, reminder or overdue job selects the request.
      queue: null,
      awaited_until: null,
      claim_staff_id: null,
      claim_expires_at: null,
    })
    .where('id', '=', anyId)
    .execute();

  for (const table of ['case_notes', 'notices', 'push_tickets'] as const) {
    await transaction.deleteFrom(table).where('request_id', '=', anyId).execute();
  }
}

/** An account's phone is a copy from a request, so it goes with the account's last request. */
export async function clearCopiedPhones(transaction: Database, ids: string[]): Promise<void> {
  await sql`
    update accounts set sealed_phone = null
    where id in (select account_id from requests where id = any(${ids}))
      and not exists (select from requests where account_id = accounts.id and id <> all(${ids}))
  `.execute(transaction);
}
