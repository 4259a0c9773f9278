import type { Database } from '../../infra/database/database';
import { deleteExpiredRows } from '../../infra/database/expiry-store';
import type { Sealer } from '../../infra/sealing/sealer';
import type { SignInCall } from './sign-in-call';

const MAX_CODE_TRIES = 5;

/** The code that was last e-mailed in an attempt. */
export interface Challenge {
  email: string;
  code: string;
  expiresAt: string;
  purpose: 'sign-in' | 'set-password';
}

export interface Attempt {
  challenge: Challenge | null;
  isExhausted: boolean;
  /** Set once the challenge is met. */
  authUserId: string | null;
}

function hashId(sealer: Sealer, attemptId: string): Buffer {
  return sealer.hash('sign-in-attempt', attemptId);
}

export async function getAttempt(
  database: Database,
  sealer: Sealer,
  attemptId: string,
): Promise<Attempt> {
  const row = await database
    .selectFrom('sign_in_attempts')
    .select(['sealed_challenge as sealed', 'try_count as tryCount', 'auth_user_id as authUserId'])
    .where('id_hash', '=', hashId(sealer, attemptId))
    .executeTakeFirst();
  if (!row) return { challenge: null, isExhausted: false, authUserId: null };
  const { sealed, tryCount, authUserId } = row;
  const challenge = sealed && (await sealer.openJson<Challenge>(`challenge:${attemptId}`, sealed));
  return { challenge, isExhausted: tryCount >= MAX_CODE_TRIES, authUserId };
}

/** Replaces the challenge and forgets who met the previous one. The try count stays. */
export async function saveChallenge(
  database: Database,
  sealer: Sealer,
  { attemptId, attemptExpiresAt }: SignInCall,
  challenge: Challenge | null,
): Promise<void> {
  const columns = {
    sealed_challenge: challenge && sealer.sealJson(`challenge:${attemptId}`, challenge),
    auth_user_id: null,
  };
  await database
    .insertInto('sign_in_attempts')
    .values({ id_hash: hashId(sealer, attemptId), expires_at: attemptExpiresAt, ...columns })
    .onConflict((conflict) => conflict.column('id_hash').doUpdateSet(columns))
    .execute();
}

/** Gives the number of tries left after this one, or null if none was left for it. */
export async function consumeTry(
  database: Database,
  sealer: Sealer,
  attemptId: string,
): Promise<number | null> {
  const row = await database
    .updateTable('sign_in_attempts')
    .set((expression) => ({ try_count: expression('try_count', '+', 1) }))
    .where('id_hash', '=', hashId(sealer, attemptId))
    .where('try_count', '<', MAX_CODE_TRIES)
    .returning('try_count')
    .executeTakeFirst();
  return row ? MAX_CODE_TRIES - row.try_count : null;
}

export async function markChallengeMet(
  database: Database,
  sealer: Sealer,
  attemptId: string,
  authUserId: string,
): Promise<void> {
  await database
    .updateTable('sign_in_attempts')
    .set({ auth_user_id: authUserId })
    .where('id_hash', '=', hashId(sealer, attemptId))
    .execute();
}

export async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  await deleteExpiredRows(database, 'sign_in_attempts', 'expires_at', now);
}
