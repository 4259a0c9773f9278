import { wording, type Status } from '@voter/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../locales/use-language';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { sizes, spacing, useColors, type ColorName } from './theme';

const appearances: Record<Status, { icon: IconName; color: ColorName }> = {
  draft: { icon: 'edit', color: 'mutedText' },
  submitted: { icon: 'inbox', color: 'info' },
  in_review: { icon: 'search', color: 'info' },
  observed: { icon: 'warning', color: 'warning' },
  accepted: { icon: 'success', color: 'success' },
  rejected: { icon: 'rejected', color: 'danger' },
  cancelled: { icon: 'cancelled', color: 'mutedText' },
};

export function StatusStamp({ status }: { status: Status }): ReactNode {
  const colors = useColors();
  const locale = useLanguage();
  const { icon, color } = appearances[status];
  return (
    <Row
      gap="sm"
      style={[styles.stamp, status === 'draft' && styles.dashed, { borderColor: colors[color] }]}
    >
      <Icon name={icon} color={color} size={20} />
      <Text variant="caption" color={color}>
        {wording[locale].statuses[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
  },
  dashed: { borderStyle: 'dashed' },
});
