import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { createStyles, sizes, spacing } from './theme';

/** Reserved for what the authority has received. */
export function CertificateFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.outerRule}>
      <Column gap="xs" align="center" style={styles.innerRule}>
        {children}
      </Column>
    </View>
  );
}

/** Reserved for what exists only on this device. */
export function DraftFrame({ children }: PropsWithChildren): ReactNode {
  return <Column style={useStyles().dashed}>{children}</Column>;
}

/** A neutral band for legal text and quotations. */
export function Band({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="sm" style={useStyles().band}>
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  outerRule: { padding: 2, borderWidth: 3, borderColor: colors.text },
  innerRule: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.text,
  },
  dashed: {
    padding: spacing.lg,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  band: { padding: spacing.lg, backgroundColor: colors.surface },
}));
