import { createContext, use, useSyncExternalStore } from 'react';
import type { Device } from '../device/device';
import type { AccountScope } from './account-scope';
import type { DeviceScope } from './device-scope';

export const DeviceScopeContext = createContext<DeviceScope | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useDeviceScope(): DeviceScope {
  const scope = use(DeviceScopeContext);
  if (!scope) throw new Error('This hook must be called inside DataProvider');
  return scope;
}

export function useAccountScope(): AccountScope {
  const scope = use(AccountScopeContext);
  if (!scope) throw new Error('This hook must not be called while the session is signed_out');
  return scope;
}

export function useDevice(): Device {
  return useDeviceScope().device;
}

export function useIsOnline(): boolean {
  const { isOnline } = useDevice();
  return useSyncExternalStore(isOnline.subscribe, isOnline.get);
}
