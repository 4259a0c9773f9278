import sharp, { type Sharp } from 'sharp';
import type { Font } from './fonts';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

export interface TextStyle {
  font: Font;
  /** Height of a capital letter, which is comparable between fonts, unlike the em size. */
  capHeight: number;
  color: string;
  /** Wider text is condensed to this width. */
  maxWidth?: number;
}

export function measureText(text: string, style: TextStyle): number {
  const scale = style.capHeight / style.font.capHeight;
  return Math.min(layOutGlyphs(text, style.font).advance * scale, style.maxWidth ?? Infinity);
}

/** Draws outlines from `origin` on the baseline, so that no system font affects the result. */
export function drawText(text: string, origin: Point, style: TextStyle): string {
  if (text === '') return '';
  const { paths, advance } = layOutGlyphs(text, style.font);
  const scaleX = measureText(text, style) / advance;
  const scaleY = -style.capHeight / style.font.capHeight;
  const transform = `translate(${origin.x} ${origin.y}) scale(${scaleX} ${scaleY})`;
  return `<g fill="${style.color}" transform="${transform}">${paths}</g>`;
}

export function drawRectangle({ x, y, width, height }: Box, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: Math.ceil(count) }, (_, index) => drawItem(index)).join('');
}

export function formatHsl(hue: number, saturation: number, lightness: number, alpha = 1): string {
  return `hsla(${hue}, ${saturation}%, ${lightness}%, ${alpha})`;
}

/** Rasterises `content`, drawn in `viewBox` units, to an image of `size` pixels. */
export function rasterizeSvg(content: string, viewBox: Size, size: Size): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${viewBox.width} ${viewBox.height}" preserveAspectRatio="none">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

function layOutGlyphs(text: string, font: Font): { paths: string; advance: number } {
  let paths = '';
  let advance = 0;
  for (const character of text) {
    const glyph = font.getGlyph(character.charCodeAt(0));
    paths += `<path transform="translate(${advance})" d="${glyph.path}"/>`;
    advance += glyph.advance;
  }
  return { paths, advance };
}
