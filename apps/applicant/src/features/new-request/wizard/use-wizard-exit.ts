import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSubmission } from '../../../data';

/** Once `mustExit`, replaces every step with the confirmation of the last submission, if any. */
export function useWizardExit(mustExit: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const id = useSubmission().lastSubmission?.id;

  useEffect(() => {
    if (!mustExit || !isFocused) return;
    // The browser's Back restores an earlier state only if the stack and Home keep their keys.
    navigation.dispatch((state) => {
      const confirmation = id ? [{ name: 'Confirmation', params: { id } }] : [];
      const routes = [...state.routes.slice(0, 1), ...confirmation];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [mustExit, isFocused, id, navigation]);
}
