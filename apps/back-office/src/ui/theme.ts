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
import classes from './theme.module.css';

export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** Each CSS variable's light and dark value. LOOK.md says what each is for. */
const colors: Record<string, [light: string, dark: string]> = {
  '--background': ['#FFFFFF', '#151313'],
  '--surface': ['#F4F3F1', '#242020'],
  '--text': ['#1A1717', '#F4F0EC'],
  '--muted-text': ['#59524F', '#BDB4AE'],
  '--divider': ['#D6D1CD', '#433C3A'],
  '--input-border': ['#59524F', '#A39A94'],
  '--accent': ['#6E1423', '#EDB3BA'],
  '--on-accent': ['#FFFFFF', '#2B070D'],
  '--accent-surface': ['#F8ECEE', '#38191E'],
  '--success': ['#1B5E3A', '#8FD6AA'],
  '--success-surface': ['#E9F4ED', '#14291D'],
  '--warning': ['#774A00', '#F2C56B'],
  '--warning-surface': ['#FFF4DC', '#31250D'],
  '--danger': ['#B3260C', '#FF9F87'],
  '--danger-surface': ['#FDEEE9', '#391A12'],
  '--info': ['#1F4870', '#A3C6EA'],
  '--info-surface': ['#EBF1F8', '#16232F'],
  '--focus': ['#0B57D0', '#FFD54A'],
};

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

function buildSchemeVariables(schemeIndex: 0 | 1): Record<string, string> {
  const entries = Object.entries(colors).map(([name, pair]) => [name, pair[schemeIndex]] as const);
  return { ...Object.fromEntries(entries), ...mantineColors };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildSchemeVariables(0),
  dark: buildSchemeVariables(1),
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
