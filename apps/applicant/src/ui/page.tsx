import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  useWindowDimensions,
  type Text as NativeText,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { Masthead, type MastheadAction } from './masthead';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';

export interface PageProps extends PropsWithChildren {
  title: string;
  /** Stands above the title: a step counter, a stamp or a drawing. */
  overline?: ReactNode;
  introduction?: string;
  /** The main button and its companions. It scrolls, so it never covers content or a field. */
  footer?: ReactNode;
  onBack?: () => void;
  action?: MastheadAction;
}

interface PageFrameProps extends PageProps {
  titleRef?: Ref<NativeText>;
  refreshControl?: ReactElement<RefreshControlProps>;
  isScrollEnabled?: boolean;
  /** A modal page has no landmarks, since the screen under it already has them. */
  isModal?: boolean;
}

/** The masthead over one scrolling column, clear of the safe areas and the keyboard. */
export function Page({
  title,
  overline,
  introduction,
  footer,
  onBack,
  action,
  titleRef,
  refreshControl,
  isScrollEnabled = true,
  isModal = false,
  children,
}: PageFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < sizes.column;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    // Android draws edge to edge and does not resize for the keyboard; iOS adjusts the scroll insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.page, safeArea]}
    >
      <View role={isModal ? undefined : 'banner'} style={styles.column}>
        <Masthead onBack={onBack} action={action} />
      </View>
      <View role={isModal ? undefined : 'main'} style={styles.page}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          scrollEnabled={isScrollEnabled}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <Column gap="xl" style={isNarrow && styles.growing}>
            <Column gap="md">
              {overline}
              <Text ref={titleRef} variant="title" headingLevel={1}>
                {title}
              </Text>
              {introduction ? <Text color="mutedText">{introduction}</Text> : null}
            </Column>
            {children}
          </Column>
          {footer ? <Column gap="md">{footer}</Column> : null}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: sizes.margin,
  },
  content: { flexGrow: 1, gap: spacing.xxl, paddingTop: spacing.xl },
  growing: { flexGrow: 1 },
}));
