import type { BodyOf, Case } from '@voter/contract';
import { writeOnce } from '../../infra/idempotency/write-once';
import { isRefusal, type Refusal } from '../../infra/refusal';
import { saveChange } from '../requests/change-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { decideClaim } from '../review/claim-case';
import { readCase } from '../review/read-case';
import type { StaffCall } from '../review/staff-call';
import { lockNextRequest } from './lock-next-request';

export async function claimNextCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  { queue }: BodyOf<'POST /review/next-case'>,
): Promise<{ case: Case | null } | Refusal> {
  const { database, sealer } = collaborators;
  const requestId = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    const next = await lockNextRequest(transaction, sealer, call, {
      queue,
      // Another reviewer's reservation comes last, so that nobody is idle while a case waits.
      reservationFilters: ['own', 'unreserved', 'any'],
    });
    if (!next) return null;
    const saved = await saveChange(transaction, sealer, call, next, decideClaim(next, call));
    return isRefusal(saved) ? saved : saved.id;
  });
  if (isRefusal(requestId)) return requestId;
  if (!requestId) return { case: null };

  const nextCase = await readCase(collaborators, call, requestId);
  return isRefusal(nextCase) ? nextCase : { case: nextCase };
}
