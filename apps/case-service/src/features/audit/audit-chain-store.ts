import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Tables } from '../../infra/database/tables';

export type AuditRow = Selectable<Tables['audit_entries']>;

/** A position in the chain, counted from 1, and the hash that covers every entry up to it. */
export interface ChainLink {
  position: number;
  hash: Buffer;
}

export const CHAIN_BATCH_SIZE = 500;

/** Gives false while another process is extending the chain. */
export async function tryLockChain(transaction: Database): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtext('audit-chain')) as "isLocked"
  `.execute(transaction);
  return rows[0]?.isLocked === true;
}

export async function findChainHead(database: Database): Promise<ChainLink | null> {
  const row = await database
    .selectFrom('audit_entries')
    .select(['chain_position', 'chain_hash'])
    .where('chain_position', 'is not', null)
    .orderBy('chain_position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.chain_hash ? { position: Number(row.chain_position), hash: row.chain_hash } : null;
}

/** Entries commit out of id order, so they are found by their missing link and not by id. */
export function listUnchainedRows(database: Database): Promise<AuditRow[]> {
  return database
    .selectFrom('audit_entries')
    .selectAll()
    .where('chain_position', 'is', null)
    .orderBy('id')
    .limit(CHAIN_BATCH_SIZE)
    .execute();
}

export function listChainedRows(database: Database, afterPosition: number): Promise<AuditRow[]> {
  return (
    database
      .selectFrom('audit_entries')
      .selectAll()
      .where('chain_position', 'is not', null)
      // The first batch has no lower bound, so that it includes a forged position below 1.
      .$if(afterPosition > 0, (query) => query.where('chain_position', '>', String(afterPosition)))
      .orderBy('chain_position')
      .limit(CHAIN_BATCH_SIZE)
      .execute()
  );
}

export async function saveLinks(
  transaction: Database,
  links: (ChainLink & { entryId: string })[],
): Promise<void> {
  await sql`
    update audit_entries set chain_position = link.position, chain_hash = link.hash
    from unnest(
      ${links.map(({ entryId }) => entryId)}::bigint[],
      ${links.map(({ position }) => position)}::bigint[],
      ${links.map(({ hash }) => hash)}::bytea[]
    ) as link (id, position, hash)
    where audit_entries.id = link.id
  `.execute(transaction);
}
