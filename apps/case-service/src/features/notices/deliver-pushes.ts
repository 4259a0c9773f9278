import { addMilliseconds } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import type { Sweep } from '../../infra/jobs/job';
import { MAX_PUSH_BATCH_SIZE } from '../../infra/push/push-sender';
import { listPushRecipients } from '../accounts/push-token-store';
import { RECEIPT_DELAY_MS } from './check-push-receipts';
import { composeNoticePush } from './compose-notice';
import { handlePushFailure } from './handle-push-failure';
import {
  leaseDueNotices,
  saveDeliveryResults,
  type DeliveryResult,
  type DueNotice,
} from './outbox-store';
import { insertTickets, type OpenTicket } from './push-ticket-store';
import { isObsoleteReminder } from './reminders';

type PushCollaborators = Pick<Collaborators, 'clock' | 'database' | 'push' | 'sealer'>;

export const pushDelivery: Sweep<PushCollaborators> = {
  name: 'deliver-pushes',
  intervalMs: 500,
  async run(collaborators, signal, shouldYield) {
    while (!signal.aborted) {
      const notices = await runTransaction(collaborators.database, (transaction) =>
        leaseDueNotices(transaction, 'push', MAX_PUSH_BATCH_SIZE),
      );
      if (notices.length === 0) return;
      const results = await pushNotices(collaborators, notices);
      // Expo is down or asks for a lower rate, so the next batch waits for the next pass.
      if (results.some(({ outcome }) => outcome === 'pending')) return;
      if (shouldYield()) return;
    }
  },
};

async function pushNotices(
  collaborators: PushCollaborators,
  notices: DueNotice[],
): Promise<DeliveryResult[]> {
  const { clock, database, push, sealer } = collaborators;
  const sentAt = clock.now();
  const recipients = await listPushRecipients(
    database,
    sealer,
    notices.map(({ accountId }) => accountId),
  );

  const results: DeliveryResult[] = [];
  const outgoing = [];
  for (const notice of notices) {
    const recipient = recipients.find(({ accountId }) => accountId === notice.accountId);
    if (recipient && !isObsoleteReminder(notice, sentAt)) {
      outgoing.push({ notice, message: composeNoticePush(notice, recipient) });
    } else {
      results.push({ ...notice, outcome: 'skipped' });
    }
  }

  const tickets = await push.sendMessages(outgoing.map(({ message }) => message));
  const openTickets: OpenTicket[] = [];
  for (const [index, { notice, message }] of outgoing.entries()) {
    const ticket = tickets[index] ?? { kind: 'unavailable' };
    if (ticket.kind === 'accepted') {
      results.push({ ...notice, outcome: 'sent' });
      openTickets.push({ ...notice, id: ticket.ticketId, pushToken: message.to, sentAt });
    } else {
      results.push({
        ...notice,
        outcome: await handlePushFailure(collaborators, ticket, message.to),
      });
    }
  }

  await saveDeliveryResults(database, 'push', results, sentAt);
  await insertTickets(database, sealer, openTickets, addMilliseconds(sentAt, RECEIPT_DELAY_MS));
  return results;
}
