import type { Notice } from '@voter/contract';
import { addMilliseconds, type NoticeKind } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

/** Puts a notice in the outbox. Pass the transaction of the change that it reports. */
export async function insertNotice(
  transaction: Database,
  { requestId, kind, createdAt }: { requestId: string; kind: NoticeKind; createdAt: Date },
): Promise<void> {
  await transaction
    .insertInto('notices')
    .values({ request_id: requestId, kind, created_at: createdAt })
    .execute();
}

/**
 * Puts the reminder for `leadMs` before the deadline in the outbox, once, for each request whose
 * deadline is at most `leadMs` and more than `nextLeadMs` after `now`.
 */
export async function insertReminders(
  database: Database,
  now: Date,
  { leadMs, nextLeadMs }: { leadMs: number; nextLeadMs: number },
): Promise<void> {
  const remindAt = sql`awaited_until - ${leadMs} * interval '1 ms'`;
  await sql`
    insert into notices (request_id, kind, created_at, remind_at)
    select id, 'reminder', ${now}, ${remindAt} from requests
    where status = 'observed'
      and awaited_until > ${addMilliseconds(now, nextLeadMs)}
      and awaited_until <= ${addMilliseconds(now, leadMs)}
      and not exists (select from notices where request_id = requests.id and remind_at = ${remindAt})
    order by id
    on conflict do nothing
  `.execute(database);
}

/** Oldest first. */
export async function listNotices(database: Database, requestId: string): Promise<Notice[]> {
  const rows = await database
    .selectFrom('notices')
    .select(['id', 'kind', 'created_at', 'email_outcome', 'email_at', 'push_outcome', 'push_at'])
    .where('request_id', '=', requestId)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    createdAt: row.created_at.toISOString(),
    email: { outcome: row.email_outcome, at: row.email_at?.toISOString() ?? null },
    push: { outcome: row.push_outcome, at: row.push_at?.toISOString() ?? null },
  }));
}

/**
 * Gives the service's time at which the mail server first accepted an e-mail that names the
 * observations raised at `raisedAt`, or null if it never did.
 */
export async function findObservationMailTime(
  database: Database,
  requestId: string,
  raisedAt: Date,
): Promise<Date | null> {
  const { mailedAt } = await database
    .selectFrom('notices')
    .select(({ fn }) => fn.min('email_at').as('mailedAt'))
    .where('request_id', '=', requestId)
    .where('kind', 'in', ['observed', 'extended', 'reminder'])
    .where('created_at', '>=', raisedAt)
    .where('email_outcome', '=', 'sent')
    .executeTakeFirstOrThrow();
  return mailedAt;
}
