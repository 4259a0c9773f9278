import type { AccountExport } from '@voter/contract';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import { hasPassword } from '../sign-in/identity-store';

/** Says which credentials exist, and gives none of them. */
export async function summarizeSignIn(
  database: Database,
  authUserId: string,
): Promise<AccountExport['signIn']> {
  // A session is a grant, and lasts as long as its newest token.
  const sessions = await database
    .selectFrom('oidc_records as token')
    .innerJoin('oidc_records as session', 'session.id_hash', 'token.grant_hash')
    .select(({ fn }) => fn.max('token.expires_at').as('expiresAt'))
    .where('token.auth_user_id', '=', authUserId)
    .groupBy('session.id_hash')
    .execute();

  return {
    hasPassword: await hasPassword(database, authUserId),
    sessions: sessions.map(({ expiresAt }) => ({ expiresAt: expiresAt.toISOString() })),
  };
}

/** Leaves out which member of staff acted, which is that person's data. */
export async function listActivity(
  database: Database,
  accountId: string,
  requestIds: string[],
): Promise<AccountExport['activity']> {
  const rows = await database
    .selectFrom('audit_entries')
    .select(['at', 'action', 'actor_type as actorType', 'request_id as requestId'])
    .where(sql<boolean>`actor_id = ${accountId} or request_id = any(${requestIds})`)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
