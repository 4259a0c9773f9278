import { createClient, createOAuthClient, type Client, type OAuthClient } from '@voter/client';
import type { CurrentElection } from '@voter/contract';
import type { Locale } from '@voter/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import type { RequestLink } from './notices/request-link';
import type { SnapshotStore } from './queries/snapshot';
import { signedOutSession, type Session } from './session/session';
import { openSealedStore, type SealedStore } from './storage/sealed-store';

interface DeviceState {
  /** Null until the person chooses a language. */
  locale: Locale | null;
  /** Choices that the account has not received yet. */
  unsentLocale: Locale | null;
  unsentConsentVersion: string | null;
  /** Stored because sign-in leaves the app, which may not survive until the redirect. */
  pendingSignIn: { state: string; codeVerifier: string } | null;
  pendingLink: RequestLink | null;
  isPushMuted: boolean;
  /** Tells this device's registration from that of the account's other devices. */
  pushToken: string | null;
}

export const initialDeviceState: DeviceState = {
  locale: null,
  unsentLocale: null,
  unsentConsentVersion: null,
  pendingSignIn: null,
  pendingLink: null,
  isPushMuted: false,
  pushToken: null,
};

export interface Grant {
  code: string;
  codeVerifier: string;
}

export type SignInState = 'idle' | 'pending' | 'unavailable' | 'failed';

/** What exists whether or not anyone is signed in. */
export interface DeviceScope {
  device: Device;
  publicClient: Client;
  oauth: OAuthClient;
  session: SealedStore<Session>;
  deviceState: SealedStore<DeviceState>;
  election: SnapshotStore<CurrentElection>;
  signInState: StoreApi<SignInState>;
  /** Spares the person a new e-mailed code when the service was unreachable after the redirect. */
  unredeemedGrant: StoreApi<Grant | null>;
  /** Never stored, so that going on with an expired session's draft ends when the app closes. */
  isContinuingWithDraft: StoreApi<boolean>;
}

export async function openDeviceScope(device: Device): Promise<DeviceScope> {
  const [session, deviceState, election] = await Promise.all([
    openSealedStore(device, 'session', signedOutSession),
    openSealedStore(device, 'device-state', initialDeviceState),
    openSealedStore(device, 'election', {}),
  ]);
  return {
    device,
    publicClient: createClient({ baseUrl: device.serviceUrl, createId: device.createId }),
    oauth: createOAuthClient(device.serviceUrl, device.signInBrowser.clientId),
    session,
    deviceState,
    election,
    signInState: createStore<SignInState>(() => 'idle'),
    unredeemedGrant: createStore<Grant | null>(() => null),
    isContinuingWithDraft: createStore<boolean>(() => false),
  };
}

export function patchDeviceState(scope: DeviceScope, patch: Partial<DeviceState>): void {
  scope.deviceState.update((state) => ({ ...state, ...patch }));
}
