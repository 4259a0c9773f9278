import type { ReactNode } from 'react';
import { Drawing } from './drawings/drawing';
import type { DrawingName } from './drawings/drawing-paths';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, spacing } from './theme';

interface EmptyStateProps {
  drawing: DrawingName;
  title?: string;
  message: string;
}

/** Fills a screen that has no data to show with a drawing and an explanation. */
export function EmptyState({ drawing, title, message }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.band}>
      <Column align="center">
        <Drawing name={drawing} />
      </Column>
      {title ? (
        <Text variant="heading" headingLevel={2} isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="mutedText" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  band: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    backgroundColor: colors.surface,
  },
}));
