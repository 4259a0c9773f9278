import { Platform } from 'react-native';
import { HEADING_FONT_FAMILY } from './heading-font-family';

export const fontFamilies = {
  serif: HEADING_FONT_FAMILY,
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

/** iOS and Android apply the system's text scale themselves, up to `maxFontSizeMultiplier`. */
export const toScalableSize: (size: number, maxScale: number) => number = (size) => size;
