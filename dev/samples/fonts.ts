import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import bwipjs from 'bwip-js/node';
import { create as parseFont } from 'fontkit';

/** An outline with the y axis pointing up, in the font's own units. */
interface Glyph {
  path: string;
  advance: number;
}

export interface Font {
  capHeight: number;
  getGlyph: (codePoint: number) => Glyph;
}

/** Tune the card reader on one set, and report its accuracy on the other. */
export const FONT_FAMILIES = {
  tuning: ['arimo', 'roboto-condensed', 'open-sans', 'barlow'],
  'held-out': ['archivo-narrow', 'lato', 'inter', 'fira-sans-condensed'],
} as const;

export type FontSet = keyof typeof FONT_FAMILIES;
type FontFamily = (typeof FONT_FAMILIES)[FontSet][number] | 'dancing-script';
export type FontWeight = 400 | 700;

const require = createRequire(import.meta.url);
const fontsByPath = new Map<string, Font>();

export function loadFont(family: FontFamily, weight: FontWeight): Font {
  const path = `@fontsource/${family}/files/${family}-latin-${weight}-normal.woff`;
  const font = fontsByPath.get(path) ?? readFont(require.resolve(path));
  fontsByPath.set(path, font);
  return font;
}

/** Loads OCR-B from bwip-js, which carries it for barcode captions. */
export function loadMrzFont(): Font {
  const fontId = bwipjs.FontLib.lookup('OCR-B');
  const getOutline = (codePoint: number): bwipjs.FontLib.PathData =>
    bwipjs.FontLib.getpaths(fontId, codePoint, 100, 100);

  return {
    capHeight: getOutline('H'.charCodeAt(0)).ascent,
    getGlyph(codePoint) {
      const outline = getOutline(codePoint);
      return { path: outline.map(formatSegment).join(''), advance: outline.advance };
    },
  };
}

function readFont(path: string): Font {
  const file = parseFont(readFileSync(path));
  if ('fonts' in file) throw new TypeError(`Expected one font, not a collection, in ${path}`);
  const glyphs = new Map<number, Glyph>();
  const readGlyph = (codePoint: number): Glyph => {
    const glyph = file.glyphForCodePoint(codePoint);
    return { path: glyph.path.toSVG(), advance: glyph.advanceWidth };
  };

  return {
    capHeight: file.capHeight,
    getGlyph(codePoint) {
      const glyph = glyphs.get(codePoint) ?? readGlyph(codePoint);
      glyphs.set(codePoint, glyph);
      return glyph;
    },
  };
}

function formatSegment(segment: bwipjs.FontLib.PathData[number]): string {
  const end = `${segment.x} ${segment.y}`;
  switch (segment.type) {
    case 'Q':
      return `Q${segment.cx} ${segment.cy} ${end}`;
    case 'C':
      return `C${segment.cx1} ${segment.cy1} ${segment.cx2} ${segment.cy2} ${end}`;
    default:
      return segment.type + end;
  }
}
