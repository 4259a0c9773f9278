import { Anchor } from '@mantine/core';
import type { Revision } from '@voter/contract';
import { isDocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShowTarget } from '../evidence/use-evidence';
import { ValueComparison } from './value-comparison';

export type Change = Revision['changes'][number];

export function ChangeSummary({
  change,
  onShow,
}: {
  change: Change;
  onShow: ShowTarget;
}): ReactNode {
  const { t } = useTranslation();
  const { target, before, after } = change;
  if (!isDocumentKind(target)) {
    return (
      <ValueComparison
        path={target}
        left={{ label: t('case.before'), value: before }}
        right={{ label: t('case.after'), value: after }}
      />
    );
  }
  const replacedLabel = after === null ? t('case.showRemovedFile') : t('case.compareFiles');
  return (
    <Anchor component="button" py={2} onClick={() => onShow(target, before?.toString())}>
      {before === null ? t('case.showAddedFile') : replacedLabel}
    </Anchor>
  );
}
