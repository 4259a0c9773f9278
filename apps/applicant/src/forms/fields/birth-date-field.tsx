import { isCalendarDate, splitDate, tidyDate, type DateParts } from '@voter/rules';
import { useId, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';
import { autofillHints } from '../../device/text-input';
import { Field, getDescriptionProps } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input, type InputProps } from '../../ui/text-field';
import { useRequestField } from '../use-request-field';
import { getReturnKeyProps } from './input-traits';
import type { RequestFieldProps } from './request-field-props';

export function BirthDateField({ path, label, warning, focusNext }: RequestFieldProps): ReactNode {
  const { t } = useTranslation('fields');
  const id = useId();
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  const { value, error, onChangeText, onBlur, ref } = useRequestField(path);
  const parts = splitDate(value);
  const field = { label, error, warning };
  const isFilled = Object.values(parts).every(Boolean);

  const bindBox = (part: keyof DateParts): DateBoxProps => ({
    caption: t(`date.${part}`),
    'aria-label': `${label}: ${t(`date.${part}`)}`,
    value: parts[part],
    isInvalid: Boolean(error),
    onChangeText: (text) => {
      const date = replaceDatePart(parts, part, text);
      onChangeText(date);
      // A complete date shows its error at once, as leaving the field would.
      if (/^\d{4}-.+-.+$/.test(date)) onBlur();
    },
    // Moving on to a box that is still empty is not an error.
    onBlur: isFilled || part === 'year' ? onBlur : undefined,
    ...getDescriptionProps(id, field),
  });

  return (
    <Field id={id} {...field}>
      <Row align="flex-end" style={styles.boxes}>
        <DateBox
          {...bindBox('day')}
          {...autofillHints.birthDay}
          ref={ref}
          onSubmitEditing={() => monthRef.current?.focus()}
        />
        <DateBox
          {...bindBox('month')}
          {...autofillHints.birthMonth}
          ref={monthRef}
          onSubmitEditing={() => yearRef.current?.focus()}
        />
        <DateBox
          {...bindBox('year')}
          {...autofillHints.birthYear}
          {...getReturnKeyProps(focusNext)}
          ref={yearRef}
          isWide
        />
      </Row>
    </Field>
  );
}

interface DateBoxProps extends InputProps {
  caption: string;
  isWide?: boolean;
}

function DateBox({ caption, isWide = false, ...props }: DateBoxProps): ReactNode {
  return (
    <Column gap="xs" style={isWide ? styles.wide : styles.narrow}>
      <Text variant="hint">{caption}</Text>
      <Input isCode inputMode="numeric" enterKeyHint="next" submitBehavior="submit" {...props} />
    </Column>
  );
}

/** A whole date pasted into one box fills all three. */
function replaceDatePart(parts: DateParts, part: keyof DateParts, text: string): string {
  const wholeDate = tidyDate(text);
  if (isCalendarDate(wholeDate)) return wholeDate;
  // The stored value separates its parts with hyphens.
  const { day, month, year }: DateParts = { ...parts, [part]: text.replace(/-/g, '/') };
  return day || month || year ? `${year}-${month}-${day}` : '';
}

const styles = StyleSheet.create({
  boxes: { maxWidth: 360 },
  narrow: { flex: 3 },
  wide: { flex: 5 },
});
