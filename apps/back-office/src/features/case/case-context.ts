import type { Case } from '@voter/contract';
import { describeTarget, type Target } from '@voter/rules';
import { createContext, use } from 'react';
import type { Query } from '../../data/use-query';
import { useLocale } from '../../locales/use-locale';

export interface OpenCase {
  request: Case;
  query: Query<Case>;
  /** The zone of the election, in which deadlines are set. */
  timeZone: string;
}

export const CaseContext = createContext<OpenCase | null>(null);

export function useOpenCase(): OpenCase {
  const openCase = use(CaseContext);
  if (!openCase) throw new Error('useOpenCase requires a CaseContext provider.');
  return openCase;
}

export function useTargetLabel(): (target: Target) => string {
  const { modality } = useOpenCase().request;
  const locale = useLocale();
  return (target) => describeTarget(target, modality, locale);
}
