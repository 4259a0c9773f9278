import type { BodyOf, Case } from '@voter/contract';
import type { Queue } from '@voter/rules';
import { writeOnce } from '../../infra/idempotency/write-once';
import { isRefusal, type Refusal } from '../../infra/refusal';
import { saveChange } from '../requests/change-request';
import { decideClaim } from '../review/claim-case';
import { readCase } from '../review/read-case';
import type { ReviewCollaborators, StaffCall } from '../review/staff-call';
import { lockNextRequest } from './queue-store';

/** An applicant who has answered has already waited once. */
const DEFAULT_QUEUE_ORDER: Queue[] = ['answered', 'new'];

export async function claimNextCase(
  collaborators: ReviewCollaborators,
  call: StaffCall,
  body: BodyOf<'POST /review/next-case'>,
): Promise<{ case: Case | null } | Refusal> {
  const { database, sealer } = collaborators;
  const { actor, now } = call;

  const requestId = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    for (const queue of body.queue ? [body.queue] : DEFAULT_QUEUE_ORDER) {
      const next = await lockNextRequest(transaction, sealer, {
        queue,
        staffId: actor.staffId,
        now,
      });
      if (!next) continue;
      const saved = await saveChange(transaction, sealer, call, next, decideClaim(next, call));
      return isRefusal(saved) ? saved : saved.id;
    }
    return null;
  });
  if (isRefusal(requestId)) return requestId;
  if (!requestId) return { case: null };

  const nextCase = await readCase(collaborators, call, requestId);
  return isRefusal(nextCase) ? nextCase : { case: nextCase };
}
