import { createHmac, timingSafeEqual } from 'node:crypto';
import type { OutputOf } from '@voter/contract';
import { MINUTE_MS } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Sealer } from '../../infra/sealing/sealer';

const URL_LIFETIME_MS = 10 * MINUTE_MS;

export type MediaUrlQuery = OutputOf<'GET /media/:id', 'query'>;

/** The URL is the only credential needed for the file, so sign only what the caller may see. */
export function signMediaUrl(
  { sealer, settings }: Pick<Collaborators, 'sealer' | 'settings'>,
  mediaId: string,
): string {
  const expires = String(Math.floor((Date.now() + URL_LIFETIME_MS) / 1000));
  const signature = computeSignature(sealer, mediaId, expires);
  return `${settings.publicUrl}/media/${mediaId}?expires=${expires}&signature=${signature}`;
}

export function isMediaUrlValid(
  sealer: Sealer,
  mediaId: string,
  { expires = '', signature = '' }: MediaUrlQuery,
): boolean {
  // Compared as text, because decoding ignores a change to the last character's unused bits.
  const expected = Buffer.from(computeSignature(sealer, mediaId, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && Date.now() < Number(expires) * 1000;
}

function computeSignature(sealer: Sealer, mediaId: string, expires: string): string {
  return createHmac('sha256', sealer.getKey('urls'))
    .update(`${mediaId}:${expires}`)
    .digest('base64url');
}
