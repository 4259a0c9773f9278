import { HEADING_FONT_FAMILY } from './heading-font-family';

const DEFAULT_ROOT_FONT_SIZE = 16;

export const fontFamilies = {
  serif: `${HEADING_FONT_FAMILY}, Georgia, serif`,
  monospace: 'ui-monospace, Menlo, "Roboto Mono", "Liberation Mono", "Courier New", monospace',
};

/** Uses `rem`, because pixel sizes ignore the browser's text size setting. */
export function toScalableSize(size: number, maxScale: number): string {
  return `min(${size / DEFAULT_ROOT_FONT_SIZE}rem, ${size * maxScale}px)`;
}
