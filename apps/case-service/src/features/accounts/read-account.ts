import type { Account } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import { findAccount } from './account-store';

export async function readAccount(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  accountId: string,
): Promise<Account | Refusal> {
  return (await findAccount(database, sealer, accountId)) ?? refuse('unauthenticated');
}
