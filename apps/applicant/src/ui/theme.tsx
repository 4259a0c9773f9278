import { darkPalette, lightPalette, type Palette } from '@voter/palette';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { fontFamilies, toScalableSize } from '../device/typography';

export type ColorName = keyof Palette;
export type Tone = 'info' | 'success' | 'warning' | 'danger';

const palettes = { light: lightPalette, dark: darkPalette };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const sizes = {
  margin: 20,
  column: 600,
  target: 48,
  control: 56,
  radius: 2,
  border: 2,
  thickRule: 4,
};

interface TypeStyle {
  style: TextStyle;
  /** Large text grows less than body text, so that long words still fit a small phone. */
  maxScale: number;
}

function defineType(size: number, line: number, maxScale: number, face?: TextStyle): TypeStyle {
  const fontSize = toScalableSize(size, maxScale);
  return { style: { fontSize, lineHeight: toScalableSize(line, maxScale), ...face }, maxScale };
}

const serif: TextStyle = { fontFamily: fontFamilies.serif };
const monospace: TextStyle = { fontFamily: fontFamilies.monospace };
const bold: TextStyle = { fontWeight: '700' };

export const typography = {
  title: defineType(30, 36, 1.5, serif),
  heading: defineType(22, 28, 1.75, serif),
  body: defineType(18, 26, 2.5),
  label: defineType(18, 24, 2.5, bold),
  hint: defineType(16, 22, 2.5),
  caption: defineType(16, 22, 2.5, bold),
  code: defineType(20, 26, 2, monospace),
  folio: defineType(32, 40, 1.1, { ...monospace, ...bold }),
  masthead: defineType(16, 20, 1.2, serif),
  mastheadAction: defineType(16, 20, 1.2, bold),
};
export type TextVariant = keyof typeof typography;

const SchemeContext = createContext<keyof typeof palettes>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}

/** Builds the light and the dark style sheet once, and returns a hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(lightPalette)),
    dark: StyleSheet.create(defineStyles(darkPalette)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

export const useFocusStyles = createStyles((colors) => ({
  outline: { outlineColor: colors.focus, outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 1 },
}));
