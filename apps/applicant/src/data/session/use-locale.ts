import { isOneOf, locales, type Locale } from '@voter/rules';
import { useStore } from 'zustand';
import { patchDeviceState, type DeviceScope } from '../device-scope';
import { useDeviceScope } from '../scope-context';

/** The person's choice, or else the device's language, or else Spanish. */
export function getLocale({ deviceState, device }: DeviceScope): Locale {
  const deviceLocale = device.languages.find((language) => isOneOf(locales, language));
  return deviceState.getState().locale ?? deviceLocale ?? 'es';
}

export function useLocale(): { locale: Locale; setLocale: (locale: Locale) => void } {
  const scope = useDeviceScope();
  return {
    locale: useStore(scope.deviceState, () => getLocale(scope)),
    setLocale: (locale) => patchDeviceState(scope, { locale, unsentLocale: locale }),
  };
}
