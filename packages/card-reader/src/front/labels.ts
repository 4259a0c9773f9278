import type { Glyph } from '../text/glyph';
import { matchTemplate, type TemplateMatch } from '../text/template';

// Stems, in Spanish and in the English of cards issued abroad. Labels are small and often misread.
const LABEL_STEMS = {
  name: ['NOMBRE', 'NAME'],
  address: ['DOMICIL', 'ADDRE'],
  voterKey: ['ELECTOR', 'CLAVEDE', 'VOTERK'],
  populationCode: ['CURP'],
  birthDate: ['FECHADE', 'NACIMIENTO', 'DATEOF', 'BIRTH'],
  sex: ['SEXO', 'GENERO', 'SEX', 'GENDER'],
  validity: ['VIGENC', 'VALID', 'EXPIR'],
} as const;
const MAX_SHORT_STEM_LENGTH = 5;
const MAX_SHORT_STEM_ERROR_COUNT = 0.8;
const MAX_LONG_STEM_ERROR_COUNT = 1.4;

export type Label = keyof typeof LABEL_STEMS;

function matchStem(glyphs: readonly Glyph[], stem: string): TemplateMatch | undefined {
  const maxErrorCount =
    stem.length > MAX_SHORT_STEM_LENGTH ? MAX_LONG_STEM_ERROR_COUNT : MAX_SHORT_STEM_ERROR_COUNT;
  return matchTemplate(glyphs, Array.from(stem), maxErrorCount);
}

export function findLabel(glyphs: readonly Glyph[], label: Label): TemplateMatch | undefined {
  return LABEL_STEMS[label].map((stem) => matchStem(glyphs, stem)).find(Boolean);
}

/** Allows one stray glyph before the label. */
export function startsWithLabel(glyphs: readonly Glyph[], label: Label): boolean {
  return (findLabel(glyphs, label)?.start ?? Infinity) <= 1;
}
