import type { BodyOf } from '@voter/contract';
import { statuses } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { lookupHashes, openRequest } from '../requests/request-row';
import { selectRequests } from '../requests/request-store';
import type { StoredRequest } from '../requests/stored-request';
import type { PageQuery } from './cursor';

type SearchFilters = Omit<BodyOf<'POST /review/search'>, 'text' | 'cursor'> & PageQuery;

/** The typed text, tidied as each thing that it could be. */
export interface SearchTerms {
  folio: string;
  identityCode: string;
  email: string;
  fullName: string;
  /** The account that signs in with `email`. */
  accountId: string | null;
}

export async function listMatchingRequests(
  database: Database,
  sealer: Sealer,
  terms: SearchTerms,
  filters: SearchFilters,
): Promise<StoredRequest[]> {
  const rows = await selectFiltered(database, filters)
    .where((builder) =>
      builder.or({
        folio: terms.folio,
        voter_key_hash: lookupHashes.voterKey(sealer, terms.identityCode),
        population_code_hash: lookupHashes.populationCode(sealer, terms.identityCode),
        email_hash: lookupHashes.email(sealer, terms.email),
        name_hash: lookupHashes.name(sealer, terms.fullName),
        account_id: terms.accountId ?? undefined,
      }),
    )
    .execute();
  return Promise.all(rows.map((row) => openRequest(sealer, row)));
}

/** Takes a page of each status from its index and merges them, so no filter sorts the table. */
export async function listFilteredRequests(
  database: Database,
  sealer: Sealer,
  { status, ...filters }: SearchFilters,
): Promise<StoredRequest[]> {
  const pageOfStatus = selectFiltered(database, filters)
    .select('submitted_at')
    .where(sql<boolean>`requests.status = listed_status`);
  const rows = await database
    .selectFrom(sql`unnest(${status ? [status] : statuses}::text[])`.as('listed_status'))
    .crossJoinLateral(pageOfStatus.as('page'))
    .selectAll('page')
    .orderBy('page.submitted_at', 'desc')
    .orderBy('page.id', 'desc')
    .limit(sql.lit(filters.limit))
    .execute();
  return Promise.all(rows.map((row) => openRequest(sealer, row)));
}

/** Newest first. */
function selectFiltered(
  database: Database,
  { electionId, status, modality, country, position, limit }: SearchFilters,
): ReturnType<typeof selectRequests> {
  const query = selectRequests(database)
    .where((builder) => builder.and({ election_id: electionId, status, modality, country }))
    .orderBy('submitted_at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(limit));
  return position
    ? query.where(sql<boolean>`(submitted_at, id) < (${position.submittedAt}, ${position.id})`)
    : query;
}
