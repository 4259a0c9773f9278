import { createHmac } from 'node:crypto';
import type { Sealer } from '../../infra/sealing/sealer';
import type { AuditRow, ChainLink } from './audit-chain-store';

export const CHAIN_START: ChainLink = { position: 0, hash: Buffer.alloc(32) };

/** Stored chains depend on these fields and their order: never change them. */
export function computeNextLink(sealer: Sealer, previous: ChainLink, row: AuditRow): ChainLink {
  const position = previous.position + 1;
  const fields = [
    row.id,
    row.at,
    row.action,
    row.actor_type,
    row.actor_id,
    row.request_id,
    row.subject_id,
  ];
  const hash = createHmac('sha256', sealer.getKey('audit'))
    .update(previous.hash)
    .update(JSON.stringify([position, ...fields]))
    .digest();
  return { position, hash };
}

export function formatLink({ position, hash }: ChainLink): string {
  return `${position}:${hash.toString('hex')}`;
}

export function parseLink(text: string): ChainLink | null {
  const [, position, hash] = /^(\d{1,15}):([\da-f]{64})$/i.exec(text.trim()) ?? [];
  return position && hash ? { position: Number(position), hash: Buffer.from(hash, 'hex') } : null;
}
