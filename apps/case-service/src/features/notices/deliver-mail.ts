import type { Account, Delivery } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import type { Sweep } from '../../infra/jobs/job';
import { listAccounts } from '../accounts/account-store';
import { listRequests } from '../requests/request-store';
import { composeNoticeMail, type NoticeFacts } from './compose-notice';
import {
  leaseDueNotices,
  saveDeliveryResults,
  type DeliveryResult,
  type DueNotice,
} from './outbox-store';
import { isObsoleteReminder } from './reminders';

const BATCH_SIZE = 16;

const outcomes = { sent: 'sent', refused: 'failed', unavailable: 'pending' } as const;

type MailCollaborators = Pick<
  Collaborators,
  'clock' | 'database' | 'elections' | 'logger' | 'mailer' | 'sealer' | 'settings'
>;

export const mailDelivery: Sweep<MailCollaborators> = {
  name: 'deliver-mail',
  intervalMs: 500,
  async run(collaborators, signal, shouldYield) {
    const { clock, database } = collaborators;
    while (!signal.aborted) {
      const notices = await runTransaction(database, (transaction) =>
        leaseDueNotices(transaction, 'email', BATCH_SIZE),
      );
      if (notices.length === 0) return;
      const now = clock.now();
      const results = await mailNotices(collaborators, notices, now);
      await saveDeliveryResults(database, 'email', results, now);
      // During an outage, one batch a pass is enough to notice its end.
      if (results.every(({ outcome }) => outcome === 'pending')) return;
      if (shouldYield()) return;
    }
  },
};

async function mailNotices(
  collaborators: MailCollaborators,
  notices: DueNotice[],
  now: Date,
): Promise<DeliveryResult[]> {
  const { database, sealer } = collaborators;
  const requests = await listRequests(
    database,
    sealer,
    notices.map(({ requestId }) => requestId),
  );
  const accounts = await listAccounts(
    database,
    sealer,
    notices.map(({ accountId }) => accountId),
  );

  return Promise.all(
    notices.map(async (notice): Promise<DeliveryResult> => {
      const request = requests.find(({ id }) => id === notice.requestId);
      const account = accounts.find(({ id }) => id === notice.accountId);
      if (!request || !account || isObsoleteReminder(notice, now))
        return { ...notice, outcome: 'skipped' };
      return {
        ...notice,
        outcome: await mailNotice(collaborators, account, { kind: notice.kind, request }),
      };
    }),
  );
}

/** Never rejects: that would leave the rest of the batch unrecorded, to be sent a second time. */
async function mailNotice(
  { elections, logger, mailer, settings }: MailCollaborators,
  { email, locale }: Account,
  { kind, request }: Pick<NoticeFacts, 'kind' | 'request'>,
): Promise<Delivery['outcome']> {
  try {
    const election = await elections.getElection(request.electionId);
    const content = composeNoticeMail({ kind, request, election, locale }, settings.appUrl);
    return outcomes[await mailer.sendMail(email, content)];
  } catch (error) {
    logger.error({ err: error, requestId: request.id, kind }, 'Could not compose a notice');
    return 'pending';
  }
}
