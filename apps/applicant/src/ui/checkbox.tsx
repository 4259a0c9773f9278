import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choiceKeyboardProps } from '../device/accessibility';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
      {...choiceKeyboardProps}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" color="onAccent" size={22} />}
      </View>
      <Text>{label}</Text>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    borderColor: colors.inputBorder,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
