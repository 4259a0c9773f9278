import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftStep } from '../../../data';
import { stepsByRoute } from '../../../navigation/wizard-routes';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStyles, sizes, spacing } from '../../../ui/theme';

const steps = [...new Set(Object.values(stepsByRoute))];

interface StepIndicatorProps {
  step: DraftStep;
  isSaved: boolean;
}

export function StepIndicator({ step, isSaved }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation('newRequest');
  const styles = useStyles();
  const currentIndex = steps.indexOf(step);
  return (
    <Column gap="sm" style={styles.indicator}>
      <Row gap="xs" wraps spreads>
        <Text variant="caption" color="accent">
          {t('step', { number: currentIndex + 1, total: steps.length })}
        </Text>
        {isSaved && <Text variant="hint">{t('saved')}</Text>}
      </Row>
      <Row gap="xs">
        {steps.map((name, index) => (
          <View key={name} style={[styles.segment, index <= currentIndex && styles.reached]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  indicator: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  segment: { flex: 1, height: sizes.thickRule, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accent },
}));
