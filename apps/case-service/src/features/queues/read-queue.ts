import type { CasePage, QueueName } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import type { StaffCall } from '../review/staff-call';
import { listQueuedRequests } from './queue-store';
import { readCasePage } from './read-case-page';

export async function readQueue(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  call: StaffCall,
  queue: QueueName,
  cursor: string | undefined,
): Promise<CasePage | Refusal> {
  const { database, sealer } = collaborators;
  const { actor, now } = call;
  await recordAudit(database, call, { action: 'queue_read' });
  return readCasePage(collaborators, { cursor, now }, (page) =>
    listQueuedRequests(database, sealer, { queue, staffId: actor.staffId, now }, page),
  );
}
