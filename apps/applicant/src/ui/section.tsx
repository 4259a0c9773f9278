import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, sizes } from './theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A link button at the end of the heading's line. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const titleId = useId();
  return (
    <Column gap="xs" role="group" aria-labelledby={titleId} style={styles.section}>
      <Row wraps style={styles.header}>
        <Text id={titleId} variant="heading" headingLevel={2}>
          {title}
        </Text>
        {action}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  section: { borderTopWidth: sizes.border, borderColor: colors.text },
  header: {
    minHeight: sizes.control,
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: 0,
  },
}));
