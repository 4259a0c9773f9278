import type { Result } from '@voter/client';
import type { Account, BodyOf } from '@voter/contract';
import { useSWRConfig } from 'swr';
import { useAccountScope } from '../scope-context';
import { getCacheKey } from '../storage/storage-keys';
import { createSnapshot } from './snapshot';
import { useQuery, type Query } from './use-query';

export type UpdateAccount = (changes: BodyOf<'PATCH /account'>) => Promise<Result<Account>>;

export function useAccount(): Query<Account> {
  const { userId, account, client } = useAccountScope();
  return useQuery(getCacheKey(userId, 'account'), account, () => client.call('GET /account'));
}

export function useUpdateAccount(): UpdateAccount {
  const { userId, account, client, device } = useAccountScope();
  const { mutate } = useSWRConfig();

  // One at a time, so that an earlier answer never replaces a later one.
  return (changes) =>
    device.runExclusive('account-update', async () => {
      const result = await client.call('PATCH /account', { body: changes });
      if (!result.ok) return result;

      const snapshot = createSnapshot(result.value);
      account.update(() => snapshot);
      await mutate(getCacheKey(userId, 'account'), snapshot, { revalidate: false });
      // Saved before the caller forgets the unsent change, or a restart would ask for it again.
      await account.sync();
      return result;
    });
}
