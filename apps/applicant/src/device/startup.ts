import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { Startup } from './device';
import { HEADING_FONT_FAMILY } from './heading-font-family';

export function createStartup(): Startup {
  void SplashScreen.preventAutoHideAsync();
  return {
    // After a failure, headings use the system font.
    loadHeadingFont: () =>
      loadAsync(HEADING_FONT_FAMILY, SourceSerif4_700Bold).catch(() => undefined),
    hideSplash: SplashScreen.hide,
    // An installed app carries all of its code.
    enableOfflineUse: () => undefined,
  };
}
