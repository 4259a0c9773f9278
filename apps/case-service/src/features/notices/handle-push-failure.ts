import type { Delivery } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { PushFailure } from '../../infra/push/push-sender';
import { revokePushToken } from '../accounts/push-token-store';

/** Drops `pushToken` if its device is gone, and gives the notice's outcome. */
export async function handlePushFailure(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  { kind }: PushFailure,
  pushToken: string,
): Promise<Delivery['outcome']> {
  if (kind === 'unregistered') await revokePushToken(database, sealer, pushToken);
  return kind === 'unavailable' ? 'pending' : 'failed';
}
