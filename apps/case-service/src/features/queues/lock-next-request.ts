import type { Queue } from '@voter/rules';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import type { StoredRequest } from '../requests/stored-request';
import type { StaffCall } from '../review/staff-call';
import { lockOldestRequest } from './queue-store';
import type { ReservationFilter } from './reservation-store';

/** An applicant who has answered has already waited once. */
const DEFAULT_QUEUE_ORDER: Queue[] = ['answered', 'new'];

interface Selection {
  queue: Queue | undefined;
  /** In order of preference. */
  reservationFilters: ReservationFilter[];
}

export async function lockNextRequest(
  transaction: Database,
  sealer: Sealer,
  { actor: { staffId }, now }: StaffCall,
  { queue: chosenQueue, reservationFilters }: Selection,
): Promise<StoredRequest | null> {
  for (const filter of reservationFilters) {
    for (const queue of chosenQueue ? [chosenQueue] : DEFAULT_QUEUE_ORDER) {
      const request = await lockOldestRequest(transaction, sealer, { queue, staffId, now }, filter);
      if (request) return request;
    }
  }
  return null;
}
