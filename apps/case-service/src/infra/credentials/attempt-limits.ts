import { HOUR_MS } from '@voter/rules';
import ipaddr from 'ipaddr.js';
import type { Storage } from '../storage';
import { returnToken, takeToken, type Bucket } from './attempt-limit-store';

/** Unsuccessful attempts an hour. Successes are refunded, so a shared IP address is not a problem. */
const attemptLimits = {
  'code-mail': { perEmail: 10, perNetwork: 1000 },
  'code-guess': { perEmail: 20, perNetwork: 1000 },
  'password-guess': { perEmail: 10, perNetwork: 1000 },
  'staff-guess': { perEmail: 10, perNetwork: 1000 },
} as const;

interface LimitedAttempt {
  kind: keyof typeof attemptLimits;
  email: string;
  ip: string;
}

type LimitStorage = Pick<Storage, 'database' | 'sealer'>;

/**
 * Counts an attempt before it is evaluated, so that simultaneous ones cannot exceed a limit.
 * Gives false if either limit is reached.
 */
export async function chargeAttempt(
  storage: LimitStorage,
  attempt: LimitedAttempt,
): Promise<boolean> {
  const { database } = storage;
  const { network, email } = getBuckets(storage, attempt);
  if (!(await takeToken(database, network, new Date()))) return false;
  if (await takeToken(database, email, new Date())) return true;
  // One person who keeps retrying must not use up the limit of their neighbours.
  await returnToken(database, network);
  return false;
}

export async function refundAttempt(storage: LimitStorage, attempt: LimitedAttempt): Promise<void> {
  const { network, email } = getBuckets(storage, attempt);
  await returnToken(storage.database, network);
  await returnToken(storage.database, email);
}

/** The longest wait until a limit of `kind` admits one more attempt. */
export function getRetryAfterSeconds(kind: LimitedAttempt['kind']): number {
  return Math.ceil(HOUR_MS / 1000 / attemptLimits[kind].perEmail);
}

function getBuckets(
  { sealer }: LimitStorage,
  { kind, email, ip }: LimitedAttempt,
): Record<'network' | 'email', Bucket> {
  const createBucket = (key: string, capacity: number): Bucket => ({
    keyHash: sealer.hash(`attempt-limit:${kind}`, key),
    capacity,
    refillMs: HOUR_MS / capacity,
  });
  return {
    network: createBucket(`network:${getNetwork(ip)}`, attemptLimits[kind].perNetwork),
    email: createBucket(`email:${email}`, attemptLimits[kind].perEmail),
  };
}

/** One IPv6 subscriber holds a whole /64. */
function getNetwork(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}
