import {
  ActionIcon,
  Anchor,
  Button,
  Checkbox,
  Input,
  Menu,
  Modal,
  Notification,
  Radio,
  Table,
  Tabs,
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import { darkPalette, lightPalette, type Palette } from '@voter/palette';
import classes from './theme.module.css';

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

const mantineColors = {
  '--mantine-color-body': 'var(--background)',
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-bright': 'var(--text)',
  '--mantine-color-dimmed': 'var(--muted-text)',
  '--mantine-color-placeholder': 'var(--muted-text)',
  '--mantine-color-error': 'var(--danger)',
  '--mantine-color-default-border': 'var(--divider)',
  '--mantine-color-disabled': 'var(--surface)',
  '--mantine-color-disabled-color': 'var(--muted-text)',
};

/** Names each colour as a CSS variable: `mutedText` becomes `--muted-text`. */
function buildSchemeVariables(palette: Palette): Record<string, string> {
  const entries = Object.entries(palette).map(
    ([name, color]) => [`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color] as const,
  );
  return { ...Object.fromEntries(entries), ...mantineColors };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildSchemeVariables(lightPalette),
  dark: buildSchemeVariables(darkPalette),
});

const resolveVariantColors: VariantColorsResolver = ({ variant, color = 'accent' }) => {
  // Mantine's own controls, such as the password toggle, ask for gray.
  const ink = `var(--${color === 'gray' ? 'muted-text' : color})`;
  switch (variant) {
    case 'filled':
      return {
        background: ink,
        hover: `color-mix(in srgb, ${ink} 75%, var(--text))`,
        color: 'var(--on-accent)',
        border: '2px solid transparent',
      };
    case 'default':
      return {
        background: 'var(--background)',
        hover: 'var(--surface)',
        color: 'var(--text)',
        border: '2px solid var(--text)',
      };
    default:
      return {
        background: 'transparent',
        hover: 'var(--accent-surface)',
        color: ink,
        border: 'none',
      };
  }
};

export const theme = createTheme({
  primaryColor: 'accent',
  colors: {
    accent: colorsTuple('var(--accent)'),
    danger: colorsTuple('var(--danger)'),
    info: colorsTuple('var(--info)'),
    success: colorsTuple('var(--success)'),
    text: colorsTuple('var(--text)'),
  },
  variantColorResolver: resolveVariantColors,
  defaultRadius: 2,
  cursorType: 'pointer',
  respectReducedMotion: true,
  focusClassName: classes.focus,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.875rem', lg: '1rem', xl: '1.125rem' },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  headings: {
    fontFamily: '"Source Serif 4", Georgia, serif',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.2' },
      h2: { fontSize: '1.125rem', lineHeight: '1.3' },
      h3: { fontSize: '1rem', lineHeight: '1.3' },
    },
  },
  components: {
    ActionIcon: ActionIcon.extend({ defaultProps: { variant: 'subtle', color: 'text' } }),
    Anchor: Anchor.extend({
      defaultProps: { underline: 'always' },
      classNames: { root: classes.link },
    }),
    Button: Button.extend({ classNames: { label: classes.buttonLabel } }),
    Checkbox: Checkbox.extend({
      defaultProps: { iconColor: 'var(--on-accent)', radius: 2 },
      classNames: { input: classes.choice },
    }),
    Input: Input.extend({ classNames: { input: classes.input } }),
    InputWrapper: Input.Wrapper.extend({ classNames: { error: classes.fieldError } }),
    Menu: Menu.extend({
      defaultProps: {
        withinPortal: false,
        withInitialFocusPlaceholder: false,
        transitionProps: { duration: 0 },
      },
      classNames: { dropdown: classes.menu, item: classes.menuItem, divider: classes.menuDivider },
    }),
    Modal: Modal.extend({ classNames: { content: classes.dialog } }),
    Notification: Notification.extend({
      classNames: { root: classes.notification, description: classes.notificationText },
    }),
    Radio: Radio.extend({
      defaultProps: { iconColor: 'var(--on-accent)' },
      classNames: { radio: classes.choice },
    }),
    Table: Table.extend({
      defaultProps: { borderColor: 'var(--divider)', highlightOnHoverColor: 'var(--surface)' },
      classNames: { table: classes.table, thead: classes.tableHead },
    }),
    Tabs: Tabs.extend({ classNames: { root: classes.tabs, tab: classes.tab } }),
  },
});
