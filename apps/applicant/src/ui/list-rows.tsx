import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { sizes, spacing } from './theme';

interface SummaryRowProps extends PropsWithChildren {
  label: string;
  value: string;
  isCode?: boolean;
}

export function SummaryRow({ label, value, isCode, children }: SummaryRowProps): ReactNode {
  return (
    <Column style={styles.summary}>
      <Text variant="hint">{label}</Text>
      <Text variant={isCode ? 'code' : 'body'}>{value}</Text>
      {children}
    </Column>
  );
}

interface NumberedRowProps {
  number: number;
  title: string;
  description: string;
}

export function NumberedRow({ number, title, description }: NumberedRowProps): ReactNode {
  return (
    <Row gap="lg" align="flex-start" style={styles.row}>
      <Text variant="title" color="accent" style={styles.numeral}>
        {number}
      </Text>
      <Column gap="xs" fills>
        <Text variant="label">{title}</Text>
        <Text variant="hint">{description}</Text>
      </Column>
    </Row>
  );
}

interface ActionRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  trailingIcon?: IconName | null;
  onPress: () => unknown;
}

export function ActionRow({
  label,
  description,
  icon,
  trailingIcon = 'forward',
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Tappable onPress={() => void onPress()} style={[styles.row, styles.action]}>
      {icon && <Icon name={icon} color="accent" />}
      <Column gap="xs" fills>
        <Text>{label}</Text>
        {description ? <Text variant="hint">{description}</Text> : null}
      </Column>
      {trailingIcon && <Icon name={trailingIcon} color="accent" size={20} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  summary: { gap: 2, paddingVertical: spacing.sm },
  numeral: { minWidth: spacing.xl, marginTop: -spacing.xs },
  action: { gap: spacing.md, minHeight: sizes.control },
});
