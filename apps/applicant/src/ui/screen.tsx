import {
  useFocusEffect,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, type Text as NativeText } from 'react-native';
import { moveFocus } from '../device/accessibility';
import { Page, type PageProps } from './page';
import { useColors } from './theme';

interface ScreenProps extends PageProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A `Page` in the stack. It adds Back, names the route and moves the focus to its title. */
export function Screen({ onRefresh, onBack, ...props }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const colors = useColors();
  const titleRef = useRef<NativeText>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { title } = props;

  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ title });
      if (titleRef.current) moveFocus(titleRef.current);
    }, [navigation, title]),
  );

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );

  return (
    <Page
      {...props}
      titleRef={titleRef}
      refreshControl={refreshControl}
      onBack={onBack ?? (isFirstRoute ? undefined : () => navigation.goBack())}
    />
  );
}
