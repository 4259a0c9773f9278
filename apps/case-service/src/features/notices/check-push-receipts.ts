import { addMilliseconds, DAY_MS, MINUTE_MS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Sweep } from '../../infra/jobs/job';
import { MAX_PUSH_BATCH_SIZE } from '../../infra/push/push-sender';
import { handlePushFailure } from './handle-push-failure';
import { saveDeliveryResults } from './outbox-store';
import { deleteTickets, leaseDueTickets, type OpenTicket } from './push-ticket-store';

/** Expo has a receipt ready within this time, and keeps it for `RECEIPT_LIFETIME_MS`. */
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

type ReceiptCollaborators = Pick<Collaborators, 'clock' | 'database' | 'push' | 'sealer'>;

export const pushReceiptCheck: Sweep<ReceiptCollaborators> = {
  name: 'check-push-receipts',
  intervalMs: MINUTE_MS,
  async run(collaborators, signal) {
    const { clock, database, sealer } = collaborators;
    const now = clock.now();
    const lease = {
      now,
      nextCheckAt: addMilliseconds(now, RECEIPT_DELAY_MS),
      limit: MAX_PUSH_BATCH_SIZE,
    };
    while (!signal.aborted) {
      const tickets = await leaseDueTickets(database, sealer, lease);
      if (tickets.length === 0) return;
      await settleTickets(collaborators, tickets, now);
    }
  },
};

async function settleTickets(
  collaborators: ReceiptCollaborators,
  tickets: OpenTicket[],
  now: Date,
): Promise<void> {
  const { database, push } = collaborators;
  const receipts = await push.fetchReceipts(tickets.map(({ id }) => id));
  for (const ticket of tickets) {
    const receipt = receipts.get(ticket.id);
    if (!receipt || receipt.kind === 'delivered') continue;
    const outcome = await handlePushFailure(collaborators, receipt, ticket.pushToken);
    await saveDeliveryResults(database, 'push', [{ ...ticket, outcome }], now);
  }

  const settledIds = tickets
    .filter(
      ({ id, sentAt }) => receipts.has(id) || addMilliseconds(sentAt, RECEIPT_LIFETIME_MS) <= now,
    )
    .map(({ id }) => id);
  await deleteTickets(database, settledIds);
}
