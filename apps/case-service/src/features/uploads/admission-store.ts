import type { Status } from '@voter/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database/database';

export interface RequestOwner {
  accountId: string;
  status: Status;
}

interface AdmissionKey {
  accountId: string;
  requestId: string;
  idempotencyHash: Buffer | null;
}

/** All that the database knows that decides whether an upload is taken. */
interface AdmissionFacts {
  /** The upload that was stored under the same idempotency key. */
  repeatedMediaId: string | null;
  owner: RequestOwner | null;
  /** The account's uploads that are unattached or recent. */
  uploadCount: number;
  /** Increases with each of the account's uploads, and never decreases. */
  lifetimeCount: number;
}

/** Gives undefined if the account does not exist. */
export function findAdmissionFacts(
  database: Database,
  { accountId, requestId, idempotencyHash }: AdmissionKey,
  recentSince: Date,
): Promise<AdmissionFacts | undefined> {
  return database
    .selectFrom('accounts')
    .leftJoin('upload_counters', 'account_id', 'id')
    .select([
      sql<string | null>`(
        select id from uploads
        where account_id = ${accountId} and idempotency_hash = ${idempotencyHash}
      )`.as('repeatedMediaId'),
      selectRequestOwner(requestId).as('owner'),
      sql<number>`(
        select count(*)::integer from uploads
        where account_id = ${accountId} and (not is_attached or uploaded_at > ${recentSince})
      )`.as('uploadCount'),
      sql<number>`coalesce(lifetime_count, 0)`.as('lifetimeCount'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirst();
}

export async function findRequestOwner(
  database: Database,
  requestId: string,
): Promise<RequestOwner | null> {
  const { owner } = await database
    .selectNoFrom(selectRequestOwner(requestId).as('owner'))
    .executeTakeFirstOrThrow();
  return owner;
}

/** An id that was not submitted is a draft, and belongs to whoever has uploads under it. */
function selectRequestOwner(requestId: string): RawBuilder<RequestOwner | null> {
  return sql`(
    select json_build_object('accountId', account_id, 'status', status) from (
      select 1 as precedence, account_id, status from requests where id = ${requestId}
      union all
      (select 2, account_id, 'draft' from uploads where request_id = ${requestId} limit 1)
    ) as candidate
    order by precedence limit 1
  )`;
}
