import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Called for Escape and for Android's Back button. */
  onClose: () => void;
}

/** A modal question, open for as long as it is mounted. `children` are its buttons, safest first. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <Column style={styles.panel}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <Text>{message}</Text>
          <Column gap="md">{children}</Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl + spacing.lg,
  },
  panel: {
    width: '100%',
    maxWidth: 440,
    padding: sizes.margin,
    backgroundColor: colors.background,
    borderColor: colors.text,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
  },
}));
