import type { Case } from '@voter/contract';
import { isDocumentKind, type DocumentKind, type Target } from '@voter/rules';
import { useCallback, useRef, useState } from 'react';

export type LoadState = 'loading' | 'ready' | 'failed';

/** `earlierMediaId` selects the replaced file to show beside the current one. */
export type ShowTarget = (target: Target | null, earlierMediaId?: string) => void;

export interface Evidence {
  /** The field or document last selected. */
  target: Target | null;
  /** The document that proves `target`; null shows them all. */
  kind: DocumentKind | null;
  earlierMediaId?: string;
  /** The combined state of the current documents. */
  documentsState: LoadState;
  showTarget: ShowTarget;
  reportLoadState: (kind: DocumentKind, state: LoadState) => void;
}

export function useEvidence(request: Case): Evidence {
  const [selection, setSelection] = useState<Pick<Evidence, 'target' | 'earlierMediaId'>>({
    target: null,
  });
  const showTarget = useCallback<ShowTarget>(
    (target, earlierMediaId) => setSelection({ target, earlierMediaId }),
    [],
  );
  // Only the combined state is React state, so the page does not render again for each file.
  const loadStates = useRef(new Map<DocumentKind, LoadState>());
  const [documentsState, setDocumentsState] = useState<LoadState>('loading');

  function reportLoadState(reportedKind: DocumentKind, state: LoadState): void {
    const states = loadStates.current.set(reportedKind, state);
    setDocumentsState(combineStates(request.documents.map(({ kind }) => states.get(kind))));
  }

  const kind = selection.target && findProvingDocument(selection.target);
  return { ...selection, kind, documentsState, showTarget, reportLoadState };
}

function combineStates(states: (LoadState | undefined)[]): LoadState {
  if (states.includes('failed')) return 'failed';
  return states.every((state) => state === 'ready') ? 'ready' : 'loading';
}

function findProvingDocument(target: Target): DocumentKind | null {
  if (isDocumentKind(target)) return target;
  switch (target) {
    case 'person.email':
    case 'person.phone':
      return null;
    case 'card.cic':
    case 'card.ocr':
      return 'card_back';
    case 'person.populationCode':
      return 'card_front';
    default:
      return target.startsWith('card.') ? 'card_front' : 'address_proof';
  }
}
