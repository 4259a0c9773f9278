import { createClient } from '@voter/client';
import type { AccountScope } from '../account-scope';
import { initialDeviceState } from '../device-scope';
import { removeAllWork, removeWork } from '../storage/storage-keys';
import { createTokens, getFreshAccessToken, reduceSession, type Tokens } from './session';

/** Finishes on the device without waiting for the service, so it also works offline. */
export async function signOut(scope: AccountScope, keepDraft: boolean): Promise<void> {
  const { device, deviceState, session, work } = scope;
  await work.sync();
  const endedSession = session.getState();
  const { pushToken } = deviceState.getState();
  const { draft, deletedDraftIds } = work.getState();

  deviceState.update(({ locale }) => ({ ...initialDeviceState, locale }));
  session.update((state) => reduceSession(state, { type: 'signed_out' }));
  // This stops pushes even if the service never learns of the sign-out.
  void device.push?.unregister();
  if (endedSession.status === 'signed_in') {
    void endServiceSession(scope, endedSession.tokens, {
      isPushRegistered: !!pushToken && pushToken === scope.account.getState().value?.pushToken,
      draftIds: draft && !keepDraft ? [...deletedDraftIds, draft.id] : deletedDraftIds,
    });
  }

  if (!keepDraft) await removeWork(device, scope.userId);
  await session.sync();
  device.sharing.removeTemporaryFiles();
}

/** Also removes the drafts that other users kept on this device. */
export async function deleteLocalData(scope: AccountScope): Promise<void> {
  await signOut(scope, false);
  await removeAllWork(scope.device);
}

/** Best effort: the service also expires unused sessions and uploads by itself. */
async function endServiceSession(
  { device, oauth }: AccountScope,
  lastTokens: Tokens,
  cleanup: { isPushRegistered: boolean; draftIds: string[] },
): Promise<void> {
  let tokens = lastTokens;
  if (!getFreshAccessToken(tokens, Date.now())) {
    const result = await oauth.refreshTokens(tokens.refreshToken);
    if (result.ok) tokens = createTokens(result.value);
  }

  const client = createClient({
    baseUrl: device.serviceUrl,
    createId: device.createId,
    getAccessToken: () => tokens.accessToken,
  });
  if (cleanup.isPushRegistered) await client.call('PATCH /account', { body: { pushToken: null } });
  for (const id of cleanup.draftIds) await client.call('DELETE /requests/:id', { params: { id } });
  await oauth.revokeToken(tokens.refreshToken);
}
