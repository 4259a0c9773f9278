import type { Collaborators } from '../../collaborators';
import { listChainedRows, type ChainLink } from './audit-chain-store';
import { CHAIN_START, computeNextLink } from './chain-link';

export type ChainVerdict =
  | { kind: 'intact'; head: ChainLink }
  | { kind: 'entry_changed'; position: number; entryId: string }
  | { kind: 'entry_removed'; position: number }
  | { kind: 'head_differs'; position: number };

/** Recomputes the whole chain and gives the first fault. `loggedHead` may be any earlier head. */
export async function verifyAuditChain(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  loggedHead = CHAIN_START,
): Promise<ChainVerdict> {
  let head = CHAIN_START;
  let rows = await listChainedRows(database, head.position);

  while (rows.length > 0) {
    for (const row of rows) {
      head = computeNextLink(sealer, head, row);
      const { position, hash } = head;
      if (Number(row.chain_position) > position) return { kind: 'entry_removed', position };
      if (!row.chain_hash?.equals(hash))
        return { kind: 'entry_changed', position, entryId: row.id };
      if (position === loggedHead.position && !loggedHead.hash.equals(hash)) {
        return { kind: 'head_differs', position };
      }
    }
    rows = await listChainedRows(database, head.position);
  }

  return head.position < loggedHead.position
    ? { kind: 'entry_removed', position: head.position + 1 }
    : { kind: 'intact', head };
}
