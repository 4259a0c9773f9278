import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { wrappingInputProps } from '../device/text-input';
import { useDeferredChange } from '../device/use-deferred-change';
import { Field, getDescriptionProps, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing, typography, useColors, useFocusStyles } from './theme';

export interface InputProps extends TextInputProps {
  isCode?: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare input box. Prefer `TextField`, which labels it. */
export function Input({
  isCode = false,
  isInvalid = false,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const focusStyles = useFocusStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const changeProps = useDeferredChange({
    value,
    onChangeText,
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  });
  const type = typography[isCode ? 'code' : 'body'];
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = type.style;
  return (
    <TextInput
      aria-invalid={isInvalid}
      maxFontSizeMultiplier={type.maxScale}
      cursorColor={colors.accent}
      style={[
        styles.box,
        styles.input,
        font,
        isInvalid && styles.invalid,
        isFocused && focusStyles.outline,
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      {...changeProps}
      {...props}
    />
  );
}

interface TextFieldProps extends FieldProps, InputProps {
  /** A control in front of the input, such as a calling code. */
  prefix?: ReactNode;
  /** Keeps a long single line wholly visible. */
  wraps?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  warning,
  prefix,
  wraps = false,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const id = useId();
  const styles = useStyles();
  const field = { label, hint, error, warning };
  return (
    <Field id={id} {...field}>
      <Row gap="sm" align="stretch" wraps>
        {prefix}
        <Input
          aria-label={label}
          isInvalid={Boolean(error)}
          {...(wraps && wrappingInputProps)}
          style={[
            styles.filling,
            props.multiline && styles.multiline,
            wraps && [styles.wrapping, wrappingInputProps.style],
            style,
          ]}
          {...getDescriptionProps(id, field)}
          {...props}
        />
      </Row>
    </Field>
  );
}

interface SelectBoxProps {
  label: string;
  value: string;
  isInvalid?: boolean;
  isEmpty?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectBox({
  label,
  value,
  isInvalid,
  isEmpty,
  ...props
}: SelectBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      aria-haspopup="dialog"
      style={[styles.box, styles.select, isInvalid && styles.invalid]}
      {...props}
    >
      <Text color={isEmpty ? 'mutedText' : 'text'}>{value}</Text>
      <Icon name="expand" size={20} />
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderColor: colors.inputBorder,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
  },
  input: { minWidth: 0, color: colors.text },
  filling: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  wrapping: { paddingVertical: spacing.lg },
  select: { justifyContent: 'space-between', gap: spacing.sm },
  invalid: { borderColor: colors.danger },
}));
