import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountScope } from '../scope-context';
import type { UnsentWork } from './unsent-work';

/** Renders again only when the selection differs in a shallow comparison. */
export function useWork<Selection>(selector: (work: UnsentWork) => Selection): Selection {
  return useStore(useAccountScope().work, useShallow(selector));
}

/** True while the device's storage refuses changes, which then exist only in memory. */
export function useHasUnsavedChanges(): boolean {
  return useStore(useAccountScope().work.isSaveFailing);
}
