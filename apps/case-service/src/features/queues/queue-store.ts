import type { QueueName } from '@voter/contract';
import type { Queue } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { openRequest } from '../requests/request-row';
import { selectRequests } from '../requests/request-store';
import type { StoredRequest } from '../requests/stored-request';
import type { PageQuery } from './cursor';
import { buildReservationCondition, type ReservationFilter } from './reservation-store';

interface QueueQuery {
  queue: QueueName;
  staffId: string;
  now: Date;
}

/** In order of receipt. A case under a live claim is only in its holder's `mine`. */
function selectQueue(
  database: Database,
  { queue, staffId, now }: QueueQuery,
): ReturnType<typeof selectRequests> {
  const ordered = selectRequests(database).orderBy('submitted_at').orderBy('id');
  if (queue === 'mine') {
    return ordered.where('claim_staff_id', '=', staffId).where('claim_expires_at', '>', now);
  }
  return ordered
    .where('queue', '=', queue)
    .where((column) => column('claim_expires_at', 'is', null).or('claim_expires_at', '<=', now));
}

export async function listQueuedRequests(
  database: Database,
  sealer: Sealer,
  queueQuery: QueueQuery,
  { position, limit }: PageQuery,
): Promise<StoredRequest[]> {
  let query = selectQueue(database, queueQuery).limit(sql.lit(limit));
  if (position) {
    query = query.where(
      sql<boolean>`(submitted_at, id) > (${position.submittedAt}, ${position.id})`,
    );
  }
  const rows = await query.execute();
  return Promise.all(rows.map((row) => openRequest(sealer, row)));
}

/**
 * Skips rows that other transactions hold, so that simultaneous reviewers do not wait. With the filter
 * `any` it waits for them, so that null means an empty queue.
 */
export async function lockOldestRequest(
  transaction: Database,
  sealer: Sealer,
  queueQuery: QueueQuery,
  reservationFilter: ReservationFilter,
): Promise<StoredRequest | null> {
  const query = selectQueue(transaction, queueQuery)
    .where(buildReservationCondition(reservationFilter, queueQuery))
    .limit(sql.lit(1))
    .forUpdate();
  const row = await (reservationFilter === 'any' ? query : query.skipLocked()).executeTakeFirst();
  return row ? openRequest(sealer, row) : null;
}

export function listLiveClaims(
  database: Database,
  now: Date,
): Promise<{ queue: Queue | null; staffId: string | null }[]> {
  return database
    .selectFrom('requests')
    .select(['queue', 'claim_staff_id as staffId'])
    .where('claim_staff_id', 'is not', null)
    .where('claim_expires_at', '>', now)
    .execute();
}

export async function releaseClaims(transaction: Database, staffId: string): Promise<void> {
  await transaction
    .updateTable('requests')
    .set({ claim_staff_id: null, claim_expires_at: null })
    .where('claim_staff_id', '=', staffId)
    .execute();
}

export async function listOverdueIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('requests')
    .select('id')
    .where('awaited_until', '<=', now)
    .orderBy('awaited_until')
    .execute();
  return rows.map(({ id }) => id);
}
