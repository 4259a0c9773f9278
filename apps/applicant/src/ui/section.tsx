import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A link button at the end of the heading's line. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const titleId = useId();
  return (
    <View role="group" aria-labelledby={titleId} style={styles.section}>
      <Row wraps spreads style={styles.header}>
        <Text id={titleId} variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {action ? <View>{action}</View> : null}
      </Row>
      <Column>{children}</Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { borderTopWidth: sizes.border, borderColor: colors.text },
  header: { paddingTop: spacing.xs },
  title: { paddingVertical: spacing.md },
}));
