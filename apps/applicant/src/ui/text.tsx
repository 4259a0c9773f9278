import { memo, type ReactNode, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
  ref?: Ref<NativeText>;
}

/** Memoized like `Icon` and `InlineMessage`, because a field renders twice on each keystroke. */
export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'hint' ? 'mutedText' : 'text',
  isCentered = false,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const type = typography[variant];
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={type.maxScale}
      style={[
        styles.text,
        type.style,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
