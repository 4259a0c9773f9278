/** LOOK.md says what each colour is for. */
export const lightPalette = {
  background: '#FFFFFF',
  surface: '#F4F3F1',
  text: '#1A1717',
  mutedText: '#59524F',
  divider: '#D6D1CD',
  inputBorder: '#59524F',
  accent: '#6E1423',
  onAccent: '#FFFFFF',
  accentSurface: '#F8ECEE',
  success: '#1B5E3A',
  successSurface: '#E9F4ED',
  warning: '#774A00',
  warningSurface: '#FFF4DC',
  danger: '#B3260C',
  dangerSurface: '#FDEEE9',
  info: '#1F4870',
  infoSurface: '#EBF1F8',
  focus: '#0B57D0',
  backdrop: '#1A171799',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  background: '#151313',
  surface: '#242020',
  text: '#F4F0EC',
  mutedText: '#BDB4AE',
  divider: '#433C3A',
  inputBorder: '#A39A94',
  accent: '#EDB3BA',
  onAccent: '#2B070D',
  accentSurface: '#38191E',
  success: '#8FD6AA',
  successSurface: '#14291D',
  warning: '#F2C56B',
  warningSurface: '#31250D',
  danger: '#FF9F87',
  dangerSurface: '#391A12',
  info: '#A3C6EA',
  infoSurface: '#16232F',
  focus: '#FFD54A',
  backdrop: '#000000B3',
};

/** SVG paths of the product's mark, a ballot going into a box, stroked on a grid of 24 units. */
export const BALLOT_OUTLINE_PATH = 'M7 13H3v8.5h18V13h-4M5.5 16.5h13M7 16.5v-14h10v14';
export const BALLOT_CHECK_PATH = 'M9.5 8.5l2 2l3-4';
export const BALLOT_MARK_PATH = BALLOT_OUTLINE_PATH + BALLOT_CHECK_PATH;
