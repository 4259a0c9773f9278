import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing, useColors, type ColorName } from './theme';

const labelColors = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** The result is ignored, so an async handler must report its own failures. */
  onPress: () => unknown;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  /** Tells screen readers what the button acts on, where several buttons share one label. */
  subject?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  isBusy?: boolean;
  isExpanded?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  subject,
  isDisabled = false,
  isBusy = false,
  isExpanded,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isLink = variant === 'link';
  const color = isDisabled ? 'mutedText' : labelColors[variant];
  return (
    <Tappable
      role={icon === 'external' ? 'link' : 'button'}
      aria-label={subject ? `${label}: ${subject}` : label}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => void onPress()}
      style={[!isLink && styles.box, styles[variant], isDisabled && !isLink && styles.disabled]}
      pressedStyle={color === 'onAccent' ? styles.dimmed : styles.tinted}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isLink ? 20 : 22} />}
      <Text
        variant={isLink ? 'caption' : 'label'}
        color={color}
        isCentered={!isLink}
        style={isLink && styles.underlined}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { borderColor: colors.accent },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  link: { alignSelf: 'flex-start', gap: spacing.sm },
  disabled: { backgroundColor: colors.surface, borderColor: colors.divider },
  dimmed: { opacity: 0.8 },
  tinted: { backgroundColor: colors.accentSurface },
  underlined: { textDecorationLine: 'underline' },
}));
