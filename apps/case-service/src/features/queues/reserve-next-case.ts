import type { BodyOf, ResponseOf } from '@voter/contract';
import { addMilliseconds, MINUTE_MS } from '@voter/rules';
import { writeOnce } from '../../infra/idempotency/write-once';
import { recordAudit } from '../audit/audit-store';
import { presentDocument } from '../requests/present-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { findRequest } from '../requests/request-store';
import type { StaffCall } from '../review/staff-call';
import { lockNextRequest } from './lock-next-request';
import { saveReservation } from './reservation-store';

/** How long other reviewers skip a reserved case. */
const RESERVATION_TIMEOUT_MS = 5 * MINUTE_MS;

/** Unlike a claim, a reservation changes nothing in the case and leaves it in its queue. */
export async function reserveNextCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  { queue }: BodyOf<'POST /review/reservation'>,
): Promise<ResponseOf<'POST /review/reservation'>> {
  const { database, sealer } = collaborators;
  const requestId = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    const next = await lockNextRequest(transaction, sealer, call, {
      queue,
      reservationFilters: ['own', 'unreserved'],
    });
    if (!next) return null;
    await saveReservation(transaction, {
      staffId: call.actor.staffId,
      requestId: next.id,
      expiresAt: addMilliseconds(call.now, RESERVATION_TIMEOUT_MS),
    });
    return next.id;
  });
  const request = requestId && (await findRequest(database, sealer, requestId));
  if (!request) return { documents: [] };

  // Outside `writeOnce`, because a repeat also gives access to the files.
  await recordAudit(database, call, { action: 'case_reserved', requestId });
  return {
    documents: request.documents.map((document) =>
      presentDocument(collaborators, requestId, document),
    ),
  };
}
