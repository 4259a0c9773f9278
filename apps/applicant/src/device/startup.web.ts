import headingFontUrl from '@fontsource/source-serif-4/files/source-serif-4-latin-700-normal.woff2';
import type { Startup } from './device';
import { HEADING_FONT_FAMILY } from './heading-font-family';

export function createStartup(): Startup {
  return {
    // Does not wait: text shows at once, and changes its face when the font arrives.
    loadHeadingFont() {
      const source = `url("${headingFontUrl}")`;
      document.fonts.add(new FontFace(HEADING_FONT_FAMILY, source, { display: 'swap' }));
      return Promise.resolve();
    },
    hideSplash: () => document.getElementById('splash')?.remove(),
    enableOfflineUse() {
      // Only the export has a base URL and a generated worker.
      const baseUrl = process.env.EXPO_BASE_URL;
      if (!baseUrl || !('serviceWorker' in navigator)) return;
      // A private window may refuse it, and the app then opens only with a connection.
      navigator.serviceWorker.register(`${baseUrl}/sw.js`).catch(() => undefined);
    },
  };
}
