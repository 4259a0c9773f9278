import type { Account } from '@voter/contract';
import { sql, type RawBuilder } from 'kysely';
import { buildIdArray } from '../../infra/database/batching';
import type { Database } from '../../infra/database/database';
import { createRowId } from '../../infra/database/row-id';
import type { AccountRow } from '../../infra/database/tables/accounts';
import type { Sealer } from '../../infra/sealing/sealer';

type SealedField = 'email' | 'phone' | 'push-token';

const accountColumns = [
  'id',
  'auth_user_id',
  'sealed_email',
  'sealed_phone',
  'locale',
  'consent_at',
  'consent_version',
  'sealed_push_token',
] as const;

export interface SealedPhone {
  accountId: string;
  sealed: Buffer;
}

/** Gives the id of the account of `authUserId`. `email` and `locale` apply only to a new one. */
export async function findOrCreateAccount(
  database: Database,
  sealer: Sealer,
  { authUserId, email, locale }: Pick<Account, 'authUserId' | 'email' | 'locale'>,
): Promise<string> {
  const id = createRowId();
  const created = await database
    .insertInto('accounts')
    .values({
      id,
      auth_user_id: authUserId,
      sealed_email: sealAccountField(sealer, id, 'email', email),
      locale,
    })
    .onConflict((conflict) => conflict.column('auth_user_id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return id;

  const existing = await database
    .selectFrom('accounts')
    .select('id')
    .where('auth_user_id', '=', authUserId)
    .executeTakeFirstOrThrow();
  return existing.id;
}

/** Gives null after erasure. */
export async function findAccount(
  database: Database,
  sealer: Sealer,
  id: string,
): Promise<Account | null> {
  const [account] = await listAccounts(database, sealer, [id]);
  return account ?? null;
}

export async function listAccounts(
  database: Database,
  sealer: Sealer,
  ids: string[],
): Promise<Account[]> {
  const rows = await database
    .selectFrom('accounts')
    .select(accountColumns)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return Promise.all(rows.map((row) => openAccount(sealer, row)));
}

/** Holds the row until `transaction` ends. Gives false after erasure. */
export async function lockAccount(transaction: Database, id: string): Promise<boolean> {
  const row = await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteAccount(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('accounts').where('id', '=', id).execute();
}

export function findConsent(
  database: Database,
  id: string,
): Promise<Pick<Account, 'consentVersion'> | undefined> {
  return database
    .selectFrom('accounts')
    .select('consent_version as consentVersion')
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Gives false, and keeps the first time, if the account has already accepted `version`. */
export async function saveConsent(
  database: Database,
  id: string,
  version: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accounts')
    .set({ consent_version: version, consent_at: now })
    .where('id', '=', id)
    .where('consent_version', 'is distinct from', version)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function saveLocale(
  database: Database,
  id: string,
  locale: Account['locale'],
): Promise<void> {
  await database.updateTable('accounts').set({ locale }).where('id', '=', id).execute();
}

/** Returns the id of each account, and no row for an erased one. */
export function buildPhoneUpdate(phones: SealedPhone[]): RawBuilder<unknown> {
  const ids = buildIdArray(phones.map(({ accountId }) => accountId));
  return sql`
    update accounts
    set sealed_phone = (${phones.map(({ sealed }) => sealed)}::bytea[])[array_position(${ids}, id)]
    where id = any(${ids}) returning id
  `;
}

export function sealAccountField(
  sealer: Sealer,
  id: string,
  field: SealedField,
  value: string,
): Buffer {
  return sealer.sealJson(`account-${field}:${id}`, value);
}

export function openAccountField(
  sealer: Sealer,
  id: string,
  field: SealedField,
  sealed: Buffer,
): Promise<string> {
  return sealer.openJson(`account-${field}:${id}`, sealed);
}

async function openAccount(
  sealer: Sealer,
  row: Pick<AccountRow, (typeof accountColumns)[number]>,
): Promise<Account> {
  const openField = (field: SealedField, sealed: Buffer): Promise<string> =>
    openAccountField(sealer, row.id, field, sealed);
  return {
    id: row.id,
    authUserId: row.auth_user_id,
    email: await openField('email', row.sealed_email),
    phone: row.sealed_phone && (await openField('phone', row.sealed_phone)),
    locale: row.locale,
    consentAt: row.consent_at?.toISOString() ?? null,
    consentVersion: row.consent_version,
    pushToken: row.sealed_push_token && (await openField('push-token', row.sealed_push_token)),
  };
}
