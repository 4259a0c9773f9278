import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { isKeyboardFocus } from '../device/accessibility';
import { createStyles, sizes, useFocusStyles } from './theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size target, a pressed state and a keyboard focus outline. */
export function Tappable({ style, pressedStyle, ...props }: TappableProps): ReactNode {
  const styles = useStyles();
  const focusStyles = useFocusStyles();
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  return (
    <Pressable
      role="button"
      onFocus={(event) => setHasKeyboardFocus(isKeyboardFocus(event))}
      onBlur={() => setHasKeyboardFocus(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        hasKeyboardFocus && !props.disabled && focusStyles.outline,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    borderRadius: sizes.radius,
  },
  pressed: { backgroundColor: colors.surface },
}));
