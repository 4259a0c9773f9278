import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { InlineMessage } from './inline-message';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, sizes, spacing, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown only while there is no error. */
  warning?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  /** Prefix of the element ids that `getDescriptionProps` refers to. */
  id: string;
}

/** The label, hint and message around a control. */
export function Field({ id, label, hint, error, warning, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const message = error ?? warning;
  const tone = error ? 'danger' : 'warning';
  return (
    <Column gap="sm">
      {message ? <View style={[styles.marginRule, { backgroundColor: colors[tone] }]} /> : null}
      <View>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text id={`${id}-hint`} variant="hint">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {message ? (
        <View id={`${id}-message`}>
          <InlineMessage tone={tone} text={message} />
        </View>
      ) : null}
    </Column>
  );
}

interface DescriptionProps {
  accessibilityHint: string | undefined;
  'aria-describedby': string | undefined;
}

/** Attaches a field's hint and message to its control, for screen readers. */
export function getDescriptionProps(id: string, field: FieldProps): DescriptionProps {
  const message = field.error ?? field.warning;
  const elementIds = [message && `${id}-message`, field.hint && `${id}-hint`].filter(Boolean);
  return {
    accessibilityHint: message ?? field.hint,
    'aria-describedby': elementIds.join(' ') || undefined,
  };
}

const useStyles = createStyles(() => ({
  // Drawn in the page margin, so that the control does not move when a message appears.
  marginRule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.md,
    width: sizes.thickRule,
  },
}));
