import type { Locale } from '@voter/rules';
import { sql, type SelectQueryBuilder } from 'kysely';
import { buildIdArray, createBatchedQuery } from '../../infra/database/batching';
import { isConstraintViolation, type Database } from '../../infra/database/database';
import type { Tables } from '../../infra/database/tables';
import { refuse, type Refusal } from '../../infra/refusal';
import type { Sealer } from '../../infra/sealing/sealer';
import { openRequest, toRequestRow, type OpenableRow } from './request-row';
import type { StoredRequest } from './stored-request';

/** A request with the language of the account that holds it. */
export interface OwnRequest {
  request: StoredRequest;
  locale: Locale;
}

type OwnRow = OpenableRow & { locale: Locale };

const findOwnRow = createBatchedQuery(listOwnRows);

/** Starts a query for rows to pass to `openRequest`. It skips requests erased by retention. */
export function selectRequests(
  database: Database,
): SelectQueryBuilder<Tables, 'requests', OpenableRow> {
  return database
    .selectFrom('requests')
    .select(['requests.id', 'requests.sealed', 'claim_staff_id', 'claim_expires_at'])
    .where('requests.sealed', 'is not', null)
    .$narrowType<{ sealed: Buffer }>();
}

export async function findRequest(
  database: Database,
  sealer: Sealer,
  id: string,
): Promise<StoredRequest | null> {
  const row = await selectRequests(database).where('id', '=', id).executeTakeFirst();
  return row ? openRequest(sealer, row) : null;
}

export async function listRequests(
  database: Database,
  sealer: Sealer,
  ids: string[],
): Promise<StoredRequest[]> {
  const rows = await selectRequests(database)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return Promise.all(rows.map((row) => openRequest(sealer, row)));
}

/** Holds the row until `transaction` ends, so that changes to one request run one at a time. */
export async function lockRequest(
  transaction: Database,
  sealer: Sealer,
  id: string,
): Promise<StoredRequest | null> {
  const row = await selectRequests(transaction).where('id', '=', id).forUpdate().executeTakeFirst();
  return row ? openRequest(sealer, row) : null;
}

/** Gives null for another account's request, and after the account's erasure. */
export async function findOwnRequest(
  database: Database,
  sealer: Sealer,
  accountId: string,
  id: string,
): Promise<OwnRequest | null> {
  const row = await findOwnRow(database, { accountId, id });
  return row ? { request: await openRequest(sealer, row), locale: row.locale } : null;
}

async function listOwnRows(
  database: Database,
  keys: readonly { accountId: string; id: string }[],
): Promise<(OwnRow | null)[]> {
  // The limit keeps the planner from joining by a scan of the tables while they are small.
  const { rows } = await sql<OwnRow | { id: null }>`
    select own.* from unnest(
      ${buildIdArray(keys.map(({ id }) => id))},
      ${buildIdArray(keys.map(({ accountId }) => accountId))}
    ) with ordinality as key (id, account_id)
    left join lateral (
      select requests.id, sealed, claim_staff_id, claim_expires_at, locale
      from requests join accounts on accounts.id = requests.account_id
      where requests.id = key.id and requests.account_id = key.account_id and sealed is not null
      limit 1
    ) as own on true
    order by ordinality
  `.execute(database);
  return rows.map((row) => (row.id === null ? null : row));
}

/** Newest first. */
export async function listOwnRequests(
  database: Database,
  sealer: Sealer,
  accountId: string,
): Promise<OwnRequest[]> {
  const rows = await selectRequests(database)
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select('locale')
    .where('account_id', '=', accountId)
    .orderBy('submitted_at', 'desc')
    .execute();
  return Promise.all(
    rows.map(async (row) => ({ request: await openRequest(sealer, row), locale: row.locale })),
  );
}

/** After a refusal, `transaction` must roll back. */
export async function updateRequest(
  transaction: Database,
  sealer: Sealer,
  request: StoredRequest,
): Promise<Refusal | null> {
  const { id, ...columns } = toRequestRow(sealer, request);
  try {
    await transaction.updateTable('requests').set(columns).where('id', '=', id).execute();
    return null;
  } catch (error) {
    if (!isConstraintViolation(error, ['requests_one_accepted'])) throw error;
    return refuse('voter_already_accepted');
  }
}
