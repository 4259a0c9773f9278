import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useUpdateAccount } from '../queries/use-account';
import { useBackgroundTask } from '../queries/use-background-task';
import { ELECTION_KEY } from '../queries/use-election';
import { useAccountScope } from '../scope-context';

/** Sends the account the consent and language that were chosen on this device. */
export function useAccountSync(): void {
  const { deviceState, userId } = useAccountScope();
  const { unsentLocale, unsentConsentVersion } = useStore(deviceState);
  const updateAccount = useUpdateAccount();
  const { mutate } = useSWRConfig();

  const hasChanges = unsentLocale !== null || unsentConsentVersion !== null;
  const key = hasChanges ? ['account-sync', userId, unsentLocale, unsentConsentVersion] : null;

  useBackgroundTask(key, async () => {
    const result = await updateAccount({
      locale: unsentLocale ?? undefined,
      consentVersion: unsentConsentVersion ?? undefined,
    });
    const isNoticeOutdated = !result.ok && result.failure.code === 'invalid';
    if (isNoticeOutdated) await mutate(ELECTION_KEY);
    if (result.ok || isNoticeOutdated) {
      // A choice that was made during the call is still unsent.
      deviceState.update((state) => ({
        ...state,
        ...(result.ok && state.unsentLocale === unsentLocale && { unsentLocale: null }),
        ...(state.unsentConsentVersion === unsentConsentVersion && { unsentConsentVersion: null }),
      }));
    }
    return result;
  });
}
