import type { Locale } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';
import { openAccountField, sealAccountField } from './account-store';

interface PushRecipient {
  accountId: string;
  locale: Locale;
  pushToken: string;
}

/** Leaves out the accounts that have no token. */
export async function listPushRecipients(
  database: Database,
  sealer: Sealer,
  accountIds: string[],
): Promise<PushRecipient[]> {
  const rows = await database
    .selectFrom('accounts')
    .select(['id', 'locale', 'sealed_push_token as sealedToken'])
    .where('id', '=', sql<string>`any(${accountIds})`)
    .where('sealed_push_token', 'is not', null)
    .$narrowType<{ sealedToken: Buffer }>()
    .execute();
  return Promise.all(
    rows.map(async ({ id, locale, sealedToken }) => ({
      accountId: id,
      locale,
      pushToken: await openAccountField(sealer, id, 'push-token', sealedToken),
    })),
  );
}

/** Takes the token from any other account, so that a shared phone gets one person's pushes. */
export async function assignPushToken(
  transaction: Database,
  sealer: Sealer,
  id: string,
  pushToken: string,
): Promise<void> {
  const hash = sealer.hash('push-token', pushToken);
  // No row may hold the token yet, so simultaneous claims need a lock on the token itself.
  await sql`select pg_advisory_xact_lock(${hash.readBigInt64BE()})`.execute(transaction);
  await revokePushToken(transaction, sealer, pushToken);
  await transaction
    .updateTable('accounts')
    .set({
      push_token_hash: hash,
      sealed_push_token: sealAccountField(sealer, id, 'push-token', pushToken),
    })
    .where('id', '=', id)
    .execute();
}

/** Removes `pushToken` from whichever account holds it. */
export async function revokePushToken(
  database: Database,
  sealer: Sealer,
  pushToken: string,
): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ push_token_hash: null, sealed_push_token: null })
    .where('push_token_hash', '=', sealer.hash('push-token', pushToken))
    .execute();
}

export async function clearPushToken(database: Database, id: string): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ push_token_hash: null, sealed_push_token: null })
    .where('id', '=', id)
    .execute();
}
