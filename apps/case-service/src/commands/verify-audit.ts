import { Command, InvalidArgumentError } from 'commander';
import type { ChainLink } from '../features/audit/audit-chain-store';
import { formatLink, parseLink } from '../features/audit/chain-link';
import { verifyAuditChain, type ChainVerdict } from '../features/audit/verify-audit-chain';
import { runWithStorage } from './command-context';

export const verifyAuditCommand = new Command('verify-audit')
  .description('check the audit chain; exits with 1 if an entry was changed or removed')
  .option(
    '--head <position:hash>',
    'a head from the log; without it, a cut-off end passes',
    parseHead,
  )
  .action(({ head }: { head?: ChainLink }) =>
    runWithStorage(async (storage) => {
      const verdict = await verifyAuditChain(storage, head);
      console.log(describeVerdict(verdict));
      if (verdict.kind !== 'intact') process.exitCode = 1;
    }),
  );

function parseHead(text: string): ChainLink {
  const head = parseLink(text);
  if (!head) throw new InvalidArgumentError('Copy "head" from an "Audit chain extended" log line.');
  return head;
}

function describeVerdict(verdict: ChainVerdict): string {
  switch (verdict.kind) {
    case 'intact':
      return `The audit chain is intact up to ${formatLink(verdict.head)}`;
    case 'entry_changed':
      return `Entry ${verdict.entryId}, at position ${verdict.position}, was changed.`;
    case 'entry_removed':
      return `The entry at position ${verdict.position} was removed.`;
    case 'head_differs':
      return `The hash at position ${verdict.position} differs from --head: the chain was rebuilt.`;
  }
}
