import { Stack } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import type { ShowTarget } from '../evidence/use-evidence';
import { CheckList } from './check-list';
import { FieldList } from './field-list';
import { ObservationList } from './observation-list';
import { Outcome } from './outcome';

/** Memoized, because the workspace renders again whenever the evidence changes. */
export const ReviewPanel = memo(function ReviewPanel({
  onShow,
}: {
  onShow: ShowTarget;
}): ReactNode {
  return (
    <Stack gap="xs">
      <Outcome />
      <CheckList onShow={onShow} />
      <ObservationList onShow={onShow} />
      <FieldList onShow={onShow} />
    </Stack>
  );
});
