import type { Client } from '@voter/client';
import type { Account, VoterRequest } from '@voter/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceScope } from './device-scope';
import type { SnapshotStore } from './queries/snapshot';
import { createSessionClient } from './session/session-client';
import { openSealedStore, type ReadonlyStore, type SealedStore } from './storage/sealed-store';
import { getCacheKey, getWorkKey, removeOtherCaches } from './storage/storage-keys';
import { emptyWork, type UnsentWork } from './work/unsent-work';

interface UploadQueueStatus {
  isPaused: boolean;
  activeUpload: { uploadKey: string; progress: number } | null;
}

/** Everything of one user. A late result keeps its own scope, so it cannot reach the next user. */
export interface AccountScope extends DeviceScope {
  userId: string;
  client: Client;
  account: SnapshotStore<Account>;
  requests: SnapshotStore<VoterRequest[]>;
  work: SealedStore<UnsentWork>;
  uploadQueue: StoreApi<UploadQueueStatus>;
  /** Gives equal writes equal keys, so sending again after a lost reply counts as a repeat. */
  getIdempotencyKey: (write: object) => string;
  close: () => void;
}

/** Holds the scope of the session's user, and null while there is none. */
export async function followAccountScope(
  deviceScope: DeviceScope,
): Promise<ReadonlyStore<AccountScope | null>> {
  const { session } = deviceScope;
  const currentScope = createStore<AccountScope | null>(() => null);

  async function switchScope(userId: string | null): Promise<void> {
    currentScope.getState()?.close();
    currentScope.setState(null);
    // Also runs at each start, so a failed or interrupted removal is repeated.
    removeOtherCaches(deviceScope.device, userId).catch(() => undefined);
    if (!userId) return;

    // Otherwise closing the app as soon as Home shows could lose the new session.
    await session.sync();
    const scope = await openAccountScope(deviceScope, userId);
    if (session.getState().userId === userId) currentScope.setState(scope, true);
    else scope.close();
  }

  session.subscribe(({ userId }, previous) => {
    if (userId !== previous.userId) void switchScope(userId);
  });
  await switchScope(session.getState().userId);
  return currentScope;
}

async function openAccountScope(deviceScope: DeviceScope, userId: string): Promise<AccountScope> {
  const { device } = deviceScope;
  const stores = await Promise.all([
    openSealedStore(device, getCacheKey(userId, 'account'), {}),
    openSealedStore(device, getCacheKey(userId, 'requests'), {}),
    openSealedStore(device, getWorkKey(userId, 'record'), emptyWork),
  ]);
  const [account, requests, work] = stores;
  const idempotencyKeys = new Map<string, string>();

  // A file lives exactly as long as its attachment, whatever removes the attachment.
  work.subscribe(({ attachments }, previous) => {
    for (const { id } of previous.attachments) {
      const isKept = attachments.some((attachment) => attachment.id === id);
      if (!isKept) void device.storage.remove(getWorkKey(userId, id));
    }
  });

  return {
    ...deviceScope,
    userId,
    client: createSessionClient(deviceScope, userId),
    account,
    requests,
    work,
    uploadQueue: createStore<UploadQueueStatus>(() => ({ isPaused: true, activeUpload: null })),
    getIdempotencyKey(write) {
      const json = JSON.stringify(write);
      const key = idempotencyKeys.get(json) ?? device.createId();
      idempotencyKeys.set(json, key);
      return key;
    },
    close: () => stores.forEach((store) => store.close()),
  };
}
