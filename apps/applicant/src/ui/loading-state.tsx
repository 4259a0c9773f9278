import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

const skeletonWidths = ['40%', '100%', '85%', '60%'] as const;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const text = t('loading');
  useAnnouncement(text);
  return (
    <Column>
      <Row role="status">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="mutedText">{text}</Text>
      </Row>
      {skeletonWidths.map((width) => (
        <View key={width} style={[styles.skeleton, { width }]} />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { height: spacing.xl, backgroundColor: colors.surface },
}));
