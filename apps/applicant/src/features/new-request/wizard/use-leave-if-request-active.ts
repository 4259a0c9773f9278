import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useHasActiveRequest } from '../../../components/use-has-active-request';
import { useDraftValue } from '../../../data';
import type { Navigation } from '../../../navigation/routes';

/** Keeps a URL or the browser's history from starting a draft that could never be submitted. */
export function useLeaveIfRequestActive(): void {
  const navigation = useNavigation<Navigation>();
  const hasDraft = useDraftValue((draft) => draft !== null);
  const mustLeave = useHasActiveRequest() && !hasDraft;
  useFocusEffect(
    useCallback(() => {
      if (mustLeave) navigation.popTo('Home');
    }, [mustLeave, navigation]),
  );
}
