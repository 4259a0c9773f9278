import type { StatusEvent } from '@voter/contract';
import { formatInstant } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../locales/use-language';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStyles, sizes, spacing } from '../../ui/theme';

const DOT_SIZE = 18;

/** Shows `events` newest first. */
export function Timeline({ events }: { events: StatusEvent[] }): ReactNode {
  const { t } = useTranslation('requestDetail');
  const locale = useLanguage();
  const styles = useStyles();
  return (
    <Section title={t('sections.timeline')}>
      <View role="list">
        {[...events].reverse().map(({ id, from, to, at }, index) => {
          const isLatest = index === 0;
          const hasEarlier = index < events.length - 1;
          const isReturn = from === 'observed' && to === 'in_review';
          return (
            <Row key={id} role="listitem" gap="lg" align="stretch">
              <View style={styles.rail}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {hasEarlier && <View style={styles.connector} />}
              </View>
              <Column gap="xs" fills style={hasEarlier && styles.spaced}>
                <Text variant={isLatest ? 'label' : 'body'}>
                  {t(`events.${isReturn ? 'returned' : to}`)}
                </Text>
                <Text variant="hint">{formatInstant(at, locale)}</Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { alignItems: 'center', top: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  latestDot: { backgroundColor: colors.accent, borderColor: colors.accent },
  connector: { flex: 1, width: sizes.border, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.xl },
}));
