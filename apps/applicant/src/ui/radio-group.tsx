import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { choiceKeyboardProps } from '../device/accessibility';
import { Field, getDescriptionProps, type FieldProps } from './field';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Extra content under the description. */
  detail?: ReactNode;
  isDisabled?: boolean;
}

interface RadioGroupProps<Value> extends FieldProps {
  options: RadioOption<Value>[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
  /** For a group whose question is already the heading above it. */
  isLabelHidden?: boolean;
}

export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
  isLabelHidden = false,
  ...field
}: RadioGroupProps<Value>): ReactNode {
  const id = useId();
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={field.label}
      style={styles.group}
      {...getDescriptionProps(id, field)}
    >
      {options.map((option) => (
        <Radio
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isLabelHidden) return group;
  return (
    <Field id={id} {...field}>
      {group}
    </Field>
  );
}

interface RadioProps {
  option: RadioOption<string>;
  isSelected: boolean;
  onSelect: () => void;
}

function Radio({ option, isSelected, onSelect }: RadioProps): ReactNode {
  const styles = useStyles();
  const { label, description, detail, isDisabled } = option;
  const textColor = isDisabled ? 'mutedText' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...choiceKeyboardProps}
    >
      <View
        style={[styles.ring, isSelected && styles.selectedRing, isDisabled && styles.disabledRing]}
      >
        {isSelected && <View style={styles.dot} />}
      </View>
      <Column gap="xs" fills>
        <Text variant={description ? 'label' : 'body'} color={textColor}>
          {label}
        </Text>
        {description ? (
          <Text variant="hint" color={textColor}>
            {description}
          </Text>
        ) : null}
        {detail}
      </Column>
    </Tappable>
  );
}

const RING_SIZE = 26;
const DOT_SIZE = 14;

const useStyles = createStyles((colors) => ({
  group: { borderTopWidth: 1, borderColor: colors.divider },
  option: {
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.accentSurface },
  disabled: { backgroundColor: colors.surface },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  selectedRing: { borderColor: colors.accent },
  disabledRing: { borderColor: colors.divider },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
