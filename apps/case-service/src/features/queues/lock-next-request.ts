import type { Queue } from '@voter/rules';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import type { StoredRequest } from '../requests/stored-request';
import type { StaffCall } from '../review/staff-call';
import { lockOldestRequest } from './queue-store';
import type { ReservationFilter } from './reservation-store';

/** An applicant who has answered has already waited once. */
const DEFAULT_QUEUE_ORDER: Queue[] = ['answered', 'new'];
/** Another reviewer's reservation comes last, so that nobody is idle while a case waits. */
const RESERVATION_ORDER: ReservationFilter[] = ['own', 'unreserved', 'any'];

export async function lockNextRequest(
  transaction: Database,
  sealer: Sealer,
  { actor: { staffId }, now }: StaffCall,
  chosenQueue: Queue | undefined,
): Promise<StoredRequest | null> {
  for (const filter of RESERVATION_ORDER) {
    for (const queue of chosenQueue ? [chosenQueue] : DEFAULT_QUEUE_ORDER) {
      const request = await lockOldestRequest(transaction, sealer, { queue, staffId, now }, filter);
      if (request) return request;
    }
  }
  return null;
}
