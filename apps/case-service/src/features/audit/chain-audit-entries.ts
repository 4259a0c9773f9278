import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import type { Sweep } from '../../infra/jobs/job';
import {
  CHAIN_BATCH_SIZE,
  findChainHead,
  listUnchainedRows,
  saveLinks,
  tryLockChain,
  type ChainLink,
} from './audit-chain-store';
import { CHAIN_START, computeNextLink, formatLink } from './chain-link';

/** Chaining follows the commit, because a chain extended by each write would serialize them all. */
export const auditChaining: Sweep<Pick<Collaborators, 'database' | 'logger' | 'sealer'>> = {
  name: 'chain-audit-entries',
  intervalMs: 10_000,
  async run(collaborators, signal) {
    let links: ChainLink[];
    do {
      links = await chainNextBatch(collaborators);
      const head = links.at(-1);
      // Only a head kept outside the database can show that the chain's end was cut off.
      if (head) collaborators.logger.info({ head: formatLink(head) }, 'Audit chain extended');
    } while (links.length === CHAIN_BATCH_SIZE && !signal.aborted);
  },
};

function chainNextBatch({
  database,
  sealer,
}: Pick<Collaborators, 'database' | 'sealer'>): Promise<ChainLink[]> {
  return runTransaction(database, async (transaction) => {
    if (!(await tryLockChain(transaction))) return [];
    let head = (await findChainHead(transaction)) ?? CHAIN_START;
    const links = [];
    for (const row of await listUnchainedRows(transaction)) {
      head = computeNextLink(sealer, head, row);
      links.push({ entryId: row.id, ...head });
    }
    if (links.length > 0) await saveLinks(transaction, links);
    return links;
  });
}
