import { useWatch } from 'react-hook-form';
import type { DraftFieldPath, DraftFields } from '../data';

/** Subscribes to one value of the enclosing `RequestForm`. */
export function useFormValue(path: DraftFieldPath): string {
  return useWatch<DraftFields, DraftFieldPath>({ name: path, exact: true });
}
