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

export type Label = keyof typeof LABEL_STEMS;

export function findLabel(glyphs: readonly Glyph[], label: Label): TemplateMatch | undefined {
  return LABEL_STEMS[label]
    .map((stem) => matchTemplate(glyphs, Array.from(stem), stem.length > 5 ? 1.4 : 0.8))
    .find(Boolean);
}

/** Allows one stray glyph before the label. */
export function startsWithLabel(glyphs: readonly Glyph[], label: Label): boolean {
  return (findLabel(glyphs, label)?.start ?? Infinity) <= 1;
}
