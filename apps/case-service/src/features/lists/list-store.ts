import type { Modality } from '@voter/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { openRequest, type OpenableRow } from '../requests/request-row';
import { selectRequests } from '../requests/request-store';
import type { StoredRequest } from '../requests/stored-request';

const BATCH_SIZE = 500;

type EntryRow = OpenableRow & { added_in: number };

/** An election has one list for each modality, and each list numbers its exports from 1. */
interface List {
  electionId: string;
  modality: Modality;
}

export interface StoredExport extends List {
  number: number;
  since: number | null;
  staffId: string;
  createdAt: Date;
  rowCount: number | null;
}

export interface ListEntry {
  request: StoredRequest;
  /** The number of the first export after the request was accepted. */
  addedIn: number;
}

/**
 * Assigns a change to the list's next export. The lock makes that export wait for `transaction`,
 * so no change can commit behind an export that is already numbered.
 */
export async function markListEntry(transaction: Database, request: StoredRequest): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${buildLockKey(request)})`.execute(transaction);
  const nextNumber = buildNextNumber(request);
  await transaction
    .insertInto('list_entries')
    .values({
      election_id: request.electionId,
      modality: request.modality,
      request_id: request.id,
      added_in: nextNumber,
      changed_in: nextNumber,
    })
    .onConflict((conflict) =>
      conflict.constraint('list_entries_pkey').doUpdateSet({ changed_in: nextNumber }),
    )
    .execute();
}

export async function insertExport(
  transaction: Database,
  details: Omit<StoredExport, 'number' | 'rowCount'>,
): Promise<StoredExport> {
  await sql`select pg_advisory_xact_lock(${buildLockKey(details)})`.execute(transaction);
  const { number } = await transaction
    .insertInto('list_exports')
    .values({
      election_id: details.electionId,
      modality: details.modality,
      number: buildNextNumber(details),
      since: details.since,
      staff_id: details.staffId,
      created_at: details.createdAt,
    })
    .returning('number')
    .executeTakeFirstOrThrow();
  return { ...details, number, rowCount: null };
}

export async function saveRowCount(
  database: Database,
  { electionId, modality, number }: StoredExport,
  rowCount: number,
): Promise<void> {
  await database
    .updateTable('list_exports')
    .set({ row_count: rowCount })
    .where((builder) => builder.and({ election_id: electionId, modality, number }))
    .execute();
}

/** Newest first. */
export function listStoredExports(database: Database, electionId: string): Promise<StoredExport[]> {
  return database
    .selectFrom('list_exports')
    .select([
      'election_id as electionId',
      'modality',
      'number',
      'since',
      'staff_id as staffId',
      'created_at as createdAt',
      'row_count as rowCount',
    ])
    .where('election_id', '=', electionId)
    .orderBy('created_at', 'desc')
    .execute();
}

/** Reads in batches, so a slow download holds neither a connection nor the list in memory. */
export async function* readListEntries(
  database: Database,
  sealer: Sealer,
  listExport: StoredExport,
): AsyncGenerator<ListEntry[]> {
  let rows: EntryRow[] = [];
  do {
    rows = await listEntryRows(database, listExport, rows.at(-1)?.id);
    yield await Promise.all(
      rows.map(async (row) => ({ request: await openRequest(sealer, row), addedIn: row.added_in })),
    );
  } while (rows.length === BATCH_SIZE);
}

function listEntryRows(
  database: Database,
  { electionId, modality, number, since }: StoredExport,
  afterId: string | undefined,
): Promise<EntryRow[]> {
  // The limit keeps the planner from merging the two tables, which would rescan them for each batch.
  const entryRequest = selectRequests(database)
    .where(sql<boolean>`id = request_id`)
    .limit(sql.lit(1));
  const query = database
    .selectFrom('list_entries')
    .crossJoinLateral(entryRequest.as('request'))
    .selectAll('request')
    .select('added_in')
    .where('election_id', '=', electionId)
    .where('modality', '=', modality)
    .where('added_in', '<=', number)
    .where('changed_in', '>', since ?? 0)
    .orderBy('request_id')
    .limit(sql.lit(BATCH_SIZE));
  return (afterId ? query.where('request_id', '>', afterId) : query).execute();
}

function buildLockKey({ electionId, modality }: List): RawBuilder<number> {
  return sql`hashtext(${`list:${electionId}:${modality}`})`;
}

function buildNextNumber({ electionId, modality }: List): RawBuilder<number> {
  return sql`(
    select coalesce(max(number), 0) + 1 from list_exports
    where election_id = ${electionId} and modality = ${modality}
  )`;
}
