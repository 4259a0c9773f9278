/** The colours of LOOK.md that the hosted pages and the e-mails use. */
export const lightPalette = {
  background: '#FFFFFF',
  surface: '#F4F3F1',
  text: '#1A1717',
  mutedText: '#59524F',
  divider: '#D6D1CD',
  inputBorder: '#59524F',
  accent: '#6E1423',
  onAccent: '#FFFFFF',
  danger: '#B3260C',
  dangerSurface: '#FDEEE9',
  info: '#1F4870',
  infoSurface: '#EBF1F8',
  focus: '#0B57D0',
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
  danger: '#FF9F87',
  dangerSurface: '#391A12',
  info: '#A3C6EA',
  infoSurface: '#16232F',
  focus: '#FFD54A',
};
