import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A screen stays mounted under the next one, so coming back to it must ask for fresh data. */
export function useRefreshOnFocus(refresh: () => Promise<void>): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);
}
