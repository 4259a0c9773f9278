import { sql, type Insertable } from 'kysely';
import type { Database } from '../../../infra/database/database';
import { deleteExpiredRows } from '../../../infra/database/expiry-store';
import type { Tables } from '../../../infra/database/tables';

export async function saveRecord(
  database: Database,
  record: Insertable<Tables['oidc_records']>,
): Promise<void> {
  await database
    .insertInto('oidc_records')
    .values(record)
    .onConflict((conflict) => conflict.column('id_hash').doUpdateSet(record))
    .execute();
}

export async function findSealedPayload(
  database: Database,
  idHash: Buffer,
  now: Date,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('oidc_records')
    .select('sealed_payload')
    .where('id_hash', '=', idHash)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return row?.sealed_payload;
}

/** Gives true to exactly one of any number of simultaneous callers. */
export async function consumeAuthorizationCode(
  database: Database,
  idHash: Buffer,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('oidc_records')
    .set({ is_consumed: true })
    .where('id_hash', '=', idHash)
    .where('is_consumed', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/**
 * Accepts the token that was last used, whose reply may have been lost, or one of its successors.
 * Using a successor retires that token and the successor's siblings, so a session cannot fork.
 */
export async function consumeRefreshToken(database: Database, idHash: Buffer): Promise<boolean> {
  const { rows } = await sql`
    update oidc_records as session
    set used_token_hash = token.id_hash, used_rotation = token.rotation
    from oidc_records as token
    where token.id_hash = ${idHash} and session.id_hash = token.grant_hash
      and (session.used_token_hash = token.id_hash or session.used_rotation < token.rotation)
    returning 1
  `.execute(database);
  return rows.length === 1;
}

export async function deleteRecord(database: Database, idHash: Buffer): Promise<void> {
  await database.deleteFrom('oidc_records').where('id_hash', '=', idHash).execute();
}

export async function deleteGrantTokens(database: Database, grantHash: Buffer): Promise<void> {
  await database.deleteFrom('oidc_records').where('grant_hash', '=', grantHash).execute();
}

/** No token is accepted without its grant, so this ends the token's whole session. */
export async function deleteGrantOfToken(database: Database, idHash: Buffer): Promise<void> {
  const grantHash = database
    .selectFrom('oidc_records')
    .select('grant_hash')
    .where('id_hash', '=', idHash);
  await database.deleteFrom('oidc_records').where('id_hash', '=', grantHash).execute();
}

export async function deleteUserRecords(database: Database, authUserId: string): Promise<void> {
  await database.deleteFrom('oidc_records').where('auth_user_id', '=', authUserId).execute();
}

export async function deleteExpiredRecords(database: Database, now: Date): Promise<void> {
  await deleteExpiredRows(database, 'oidc_records', 'expires_at', now);
}
