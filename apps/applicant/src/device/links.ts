import * as Linking from 'expo-linking';
import type { Links } from './device';

export const links: Links = {
  hasAddressBar: false,
  getInitialUrl: Linking.getInitialURL,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl(url) {
    // A tablet has no app for `tel:`, and the number is on screen anyway.
    Linking.openURL(url).catch(() => undefined);
  },
  openSettings: () => void Linking.openSettings(),
};
