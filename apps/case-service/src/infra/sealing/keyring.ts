import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Database } from '../database/database';
import { runTransaction } from '../database/transaction';
import { StartupError } from '../startup-error';
import { decrypt, encrypt, KEY_BYTES } from './cipher';
import { listKeyRows, lockKeyRows, saveKeyRows, type WorkingKeyRow } from './key-store';

const keyPurposes = ['sealing', 'lookup', 'audit', 'tokens', 'cookies', 'urls'] as const;
export type KeyPurpose = (typeof keyPurposes)[number];

/** One entry of `SECRET_KEYS`. It wraps working keys and never touches data. */
export interface SecretKey {
  id: string;
  bytes: Buffer;
}

/** Only the sealing key has more than one generation. */
export interface WorkingKey {
  purpose: string;
  generation: number;
  key: KeyObject;
}

/** Gives every working key, oldest generation first. Throws a `StartupError` unless all unwrap. */
export async function loadWorkingKeys(
  database: Database,
  secretKeys: SecretKey[],
): Promise<WorkingKey[]> {
  const rows = await listKeyRows(database);
  return rows.map((row) => unwrapKey(row, secretKeys));
}

export function getNewestKey(workingKeys: WorkingKey[], purpose: KeyPurpose): WorkingKey {
  const newest = workingKeys.findLast((workingKey) => workingKey.purpose === purpose);
  if (!newest) {
    throw new StartupError(`The database has no ${purpose} key. Run: npm run admin -- migrate`);
  }
  return newest;
}

export function createMissingKeys(database: Database, secretKeys: SecretKey[]): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockKeyRows(transaction);
    const existing = await loadWorkingKeys(transaction, secretKeys);
    const rows = keyPurposes
      .filter((purpose) => !existing.some((workingKey) => workingKey.purpose === purpose))
      .map((purpose) => wrapKey(generateKey(purpose, 1), secretKeys));
    if (rows.length > 0) await saveKeyRows(transaction, rows);
  });
}

/**
 * Rewraps every working key with the newest secret key and adds a sealing key for new data.
 * Gives that key's generation.
 */
export async function rotateKeys(transaction: Database, secretKeys: SecretKey[]): Promise<number> {
  await lockKeyRows(transaction);
  const existing = await loadWorkingKeys(transaction, secretKeys);
  const sealingKey = generateKey('sealing', getNewestKey(existing, 'sealing').generation + 1);
  const rows = [...existing, sealingKey].map((workingKey) => wrapKey(workingKey, secretKeys));
  await saveKeyRows(transaction, rows);
  return sealingKey.generation;
}

function generateKey(purpose: KeyPurpose, generation: number): WorkingKey {
  return { purpose, generation, key: createSecretKey(randomBytes(KEY_BYTES)) };
}

function wrapKey({ purpose, generation, key }: WorkingKey, [newest]: SecretKey[]): WorkingKeyRow {
  if (!newest) throw new StartupError('SECRET_KEYS is empty.');
  const wrappedKey = Buffer.concat(encrypt(newest.bytes, `${purpose}:${generation}`, key.export()));
  return { purpose, generation, secret_key_id: newest.id, wrapped_key: wrappedKey };
}

function unwrapKey(row: WorkingKeyRow, secretKeys: SecretKey[]): WorkingKey {
  const { purpose, generation, secret_key_id: secretKeyId } = row;
  const secretKey = secretKeys.find(({ id }) => id === secretKeyId);
  if (!secretKey) {
    throw new StartupError(
      `SECRET_KEYS lacks the key "${secretKeyId}", which opens this database.`,
    );
  }
  try {
    const bytes = decrypt(secretKey.bytes, `${purpose}:${generation}`, row.wrapped_key);
    return { purpose, generation, key: createSecretKey(bytes) };
  } catch {
    throw new StartupError(`The key "${secretKeyId}" in SECRET_KEYS does not open this database.`);
  }
}
