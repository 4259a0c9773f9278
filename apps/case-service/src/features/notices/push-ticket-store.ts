import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import type { NoticeKey } from './outbox-store';

/** A push that Expo accepted, and whose receipt has not been read yet. */
export interface OpenTicket extends NoticeKey {
  id: string;
  accountId: string;
  pushToken: string;
  sentAt: Date;
}

export async function insertTickets(
  database: Database,
  sealer: Sealer,
  tickets: OpenTicket[],
  checkDueAt: Date,
): Promise<void> {
  if (tickets.length === 0) return;
  const rows = tickets.map((ticket) => ({
    id: ticket.id,
    request_id: ticket.requestId,
    notice_sequence: ticket.sequence,
    account_id: ticket.accountId,
    sealed_push_token: sealer.sealJson(`push-ticket:${ticket.id}`, ticket.pushToken),
    sent_at: ticket.sentAt,
    check_due_at: checkDueAt,
  }));
  await database.insertInto('push_tickets').values(rows).execute();
}

/** Takes the tickets that are due at `now`, and postpones them to `nextCheckAt`. */
export async function leaseDueTickets(
  database: Database,
  sealer: Sealer,
  { now, nextCheckAt, limit }: { now: Date; nextCheckAt: Date; limit: number },
): Promise<OpenTicket[]> {
  const { rows } = await sql<Omit<OpenTicket, 'pushToken'> & { sealed: Buffer }>`
    update push_tickets set check_due_at = ${nextCheckAt}
    where id = any(array(
      select id from push_tickets where check_due_at <= ${now} limit ${limit} for update skip locked
    ))
    returning id, request_id as "requestId", notice_sequence as sequence,
      account_id as "accountId", sent_at as "sentAt", sealed_push_token as sealed
  `.execute(database);
  return Promise.all(
    rows.map(async ({ sealed, ...ticket }) => ({
      ...ticket,
      pushToken: await sealer.openJson<string>(`push-ticket:${ticket.id}`, sealed),
    })),
  );
}

export async function deleteTickets(database: Database, ids: string[]): Promise<void> {
  await sql`delete from push_tickets where id = any(${ids})`.execute(database);
}
