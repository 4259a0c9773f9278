import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { patchDeviceState, type DeviceScope } from '../device-scope';
import { useDeviceScope } from '../scope-context';
import { createSessionClient } from '../session/session-client';
import { useSession } from '../session/use-session';
import type { RequestLink } from './request-link';

/** Opens `link` now, and again after sign-in if the session turns out to have expired. */
export function openLink(scope: DeviceScope, link: RequestLink): void {
  patchDeviceState(scope, { pendingLink: link });
  void holdLinkUntilSignedIn(scope, link);
}

/** Keeps `link` for after sign-in, unless the session turns out to be valid. */
export async function holdLinkUntilSignedIn(scope: DeviceScope, link: RequestLink): Promise<void> {
  const session = scope.session.getState();
  if (session.status === 'signed_in') {
    // A stored session looks valid until the service refuses it.
    const result = await createSessionClient(scope, session.userId).call('GET /account');
    if (result.ok || result.failure.code !== 'unauthenticated') return;
  }
  patchDeviceState(scope, { pendingLink: link });
}

/** Calls `onOpen` once for each tapped notification, and each link that had to wait for sign-in. */
export function usePendingLink(onOpen: (link: RequestLink) => void): void {
  const scope = useDeviceScope();
  const { status, needsConsent } = useSession();
  const pendingLink = useStore(scope.deviceState, (state) => state.pendingLink);
  const reportLink = useEffectEvent(onOpen);

  useEffect(() => {
    if (!pendingLink || status !== 'signed_in' || needsConsent) return;
    patchDeviceState(scope, { pendingLink: null });
    reportLink(pendingLink);
  }, [scope, pendingLink, status, needsConsent]);
}
