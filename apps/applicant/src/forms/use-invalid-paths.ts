import type { FieldPath } from '@voter/rules';
import { useCallback, useSyncExternalStore } from 'react';
import { useFormContext } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import type { DraftFields } from '../data';
import { orderedPaths } from './field-paths';

/** Unlike `useFormState`, it does not render again when only an error's message changes. */
export function useInvalidPaths(): FieldPath[] {
  const { subscribe, getFieldState } = useFormContext<DraftFields>();
  const subscribeToErrors = useCallback(
    (callback: () => void) => subscribe({ formState: { errors: true }, callback }),
    [subscribe],
  );
  const selectInvalidPaths = useShallow((paths: readonly FieldPath[]) =>
    paths.filter((path) => getFieldState(path).invalid),
  );
  return useSyncExternalStore(subscribeToErrors, () => selectInvalidPaths(orderedPaths));
}
