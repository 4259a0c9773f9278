import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { ShowTarget } from '../evidence/use-evidence';
import { CheckList } from './check-list';
import { FieldList } from './field-list';
import { ObservationList } from './observation-list';
import { Outcome } from './outcome';

export function ReviewPanel({ onShow }: { onShow: ShowTarget }): ReactNode {
  return (
    <Stack gap="xs">
      <Outcome />
      <CheckList onShow={onShow} />
      <ObservationList onShow={onShow} />
      <FieldList onShow={onShow} />
    </Stack>
  );
}
