import type { PropsWithChildren, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { toScalableSize } from '../device/typography';
import { spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes the remaining width of the parent `Row`. */
  fills?: boolean;
}

export function Column({ gap = 'lg', align, fills, style, ...props }: LayoutProps): ReactNode {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, fills && styles.filling, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  wraps?: boolean;
  /** Pushes the first and the last child to the edges. */
  spreads?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  wraps,
  spreads,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wraps && styles.wrapping, spreads && styles.spreading, style]}
      {...props}
    />
  );
}

/** Lays out link buttons side by side, and wraps them where they do not fit. */
export function LinkRow({ children }: PropsWithChildren): ReactNode {
  return <View style={[styles.row, styles.wrapping, styles.links]}>{children}</View>;
}

/** Sets text beside a picture, or under it when large text leaves too little room. */
export function MediaRow({ media, children }: PropsWithChildren<{ media: ReactNode }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="lg" align="flex-start" wraps>
      {media}
      <Column
        gap="xs"
        style={[styles.mediaText, { flexBasis: toScalableSize(130 * fontScale, 2) }]}
      >
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
  links: { columnGap: spacing.xl },
  mediaText: { flexGrow: 1, flexShrink: 1 },
  spreading: { justifyContent: 'space-between', rowGap: 0 },
  wrapping: { flexWrap: 'wrap' },
});
