import { fail, succeed, type Result } from '@voter/client';
import useSWR from 'swr';
import { useStore } from 'zustand';
import type { AccountScope } from '../account-scope';
import { patchDeviceState } from '../device-scope';
import { useUpdateAccount, type UpdateAccount } from '../queries/use-account';
import { useBackgroundTask } from '../queries/use-background-task';
import { useAccountScope } from '../scope-context';

interface PushControls {
  state: 'on' | 'off' | 'denied' | 'unavailable';
  /** Asks for permission. A refusal is no failure: `state` then says so. */
  enablePush: () => Promise<Result<unknown>>;
  disablePush: () => Promise<Result<unknown>>;
}

export function usePush(): PushControls {
  const scope = useAccountScope();
  const { push } = scope.device;
  const updateAccount = useUpdateAccount();
  const deviceToken = useStore(scope.deviceState, (state) => state.pushToken);
  const accountToken = useStore(scope.account, ({ value }) => value?.pushToken);
  // Read again on focus, because the person may have changed it in the system's settings.
  const permission = useSWR(push && 'push-permission', push && push.getPermission);

  function getState(): PushControls['state'] {
    if (!push) return 'unavailable';
    if (permission.data === 'denied') return 'denied';
    const isRegistered = deviceToken !== null && deviceToken === accountToken;
    return permission.data === 'granted' && isRegistered ? 'on' : 'off';
  }

  return {
    state: getState(),
    async enablePush() {
      await permission.mutate(await push?.requestPermission());
      patchDeviceState(scope, { isPushMuted: false });
      return registerPushToken(scope, updateAccount);
    },
    async disablePush() {
      patchDeviceState(scope, { isPushMuted: true });
      return updateAccount({ pushToken: null });
    },
  };
}

/** Keeps the account's token current while notifications are allowed. It never prompts. */
export function usePushRegistration(): void {
  const scope = useAccountScope();
  const updateAccount = useUpdateAccount();
  useBackgroundTask(['push-registration', scope.userId], () =>
    registerPushToken(scope, updateAccount),
  );
}

async function registerPushToken(
  scope: AccountScope,
  updateAccount: UpdateAccount,
): Promise<Result<unknown>> {
  const { push } = scope.device;
  if (!push || (await push.getPermission()) !== 'granted') return succeed(null);

  const pushToken = await push.getToken();
  if (scope.deviceState.getState().isPushMuted) return succeed(null);
  if (!pushToken) return fail('network');

  patchDeviceState(scope, { pushToken });
  const isRegistered = scope.account.getState().value?.pushToken === pushToken;
  return isRegistered ? succeed(null) : updateAccount({ pushToken });
}
