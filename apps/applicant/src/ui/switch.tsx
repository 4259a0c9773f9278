import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choiceKeyboardProps } from '../device/accessibility';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

interface SwitchProps {
  label: string;
  isOn: boolean;
  isBusy: boolean;
  onToggle: () => unknown;
}

/** The whole row is the target, because the platform's switch alone is smaller than a thumb. */
export function Switch({ label, isOn, isBusy, onToggle }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => void onToggle()}
      style={styles.row}
      {...choiceKeyboardProps}
    >
      <Text>{label}</Text>
      <View style={[styles.track, isOn && styles.trackOn, isBusy && styles.busy]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { justifyContent: 'space-between', gap: spacing.lg },
  track: {
    width: 56,
    padding: 3,
    borderColor: colors.inputBorder,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  busy: { opacity: 0.5 },
  thumb: { width: 22, height: 22, backgroundColor: colors.inputBorder },
  thumbOn: { backgroundColor: colors.onAccent },
}));
