import { FONT_FAMILIES, loadFont, type FontSet } from '../fonts';
import type { CardModel } from '../person';
import type { Random } from '../random';
import { formatHsl, type TextStyle } from '../svg';

/** In tenths of a millimetre. */
export const CARD_SIZE = { width: 856, height: 540 };

/** What differs between two cards of one model. */
export interface CardVariation {
  isBilingual: boolean;
  hasSection: boolean;
  hasGenderLabel: boolean;
  /** The front omits the sex. */
  isSexHidden: boolean;
  /** The MRZ has a filler for the sex. */
  isMrzSexHidden: boolean;
  isAddressHidden: boolean;
  /** A pattern of fine lines runs behind the text. */
  hasLineWork: boolean;
}

export interface CardDesign extends CardVariation {
  hue: number;
  title: TextStyle;
  label: TextStyle;
  value: TextStyle;
  textLeft: number;
  textTop: number;
  lineHeight: number;
  labelGap: number;
}

export function isIssuedAbroad(model: CardModel): boolean {
  return model === 'F' || model === 'H';
}

export function hasInlineLabels(model: CardModel): boolean {
  return model === 'E' || model === 'F';
}

export function generateVariation(random: Random, model: CardModel): CardVariation {
  const isSexHidden = !hasInlineLabels(model) && random.boolean(0.1);
  return {
    isBilingual: isIssuedAbroad(model) && random.boolean(0.6),
    hasSection: !isIssuedAbroad(model) || random.boolean(0.3),
    hasGenderLabel: model === '2026' && random.boolean(0.6),
    isSexHidden,
    isMrzSexHidden: isSexHidden && random.boolean(0.4),
    isAddressHidden: random.boolean(0.15),
    hasLineWork: true,
  };
}

export function generateDesign(
  random: Random,
  fontSet: FontSet,
  variation: CardVariation,
): CardDesign {
  const families = FONT_FAMILIES[fontSet];
  const valueFamily = random.pick(families);
  const labelFamily = random.boolean(0.6) ? valueFamily : random.pick(families);
  const hue = random.pick([330, 300, 45, 30, 200, 140]) + random.float(-12, 12);

  return {
    ...variation,
    hue,
    title: {
      font: loadFont(labelFamily, 700),
      capHeight: random.float(19, 24),
      color: random.pick(['#8f1d1d', '#2b2b2b', '#5a2149']),
    },
    label: {
      font: loadFont(labelFamily, 400),
      capHeight: random.float(10.5, 13),
      color: formatHsl(hue, random.float(0, 35), random.float(18, 36)),
    },
    value: {
      font: loadFont(valueFamily, random.pick([400, 700] as const)),
      capHeight: random.float(14, 17.5),
      color: formatHsl(hue, 8, random.float(5, 17)),
    },
    textLeft: random.float(262, 286),
    textTop: random.float(142, 160),
    lineHeight: random.float(24.5, 27.5),
    labelGap: random.float(7, 16),
  };
}
