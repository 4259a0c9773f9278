import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function FolioLink({ id, folio }: { id: string; folio: string }): ReactNode {
  return (
    <Anchor component={Link} to={`/cases/${id}`} ff="monospace" fw={700} textWrap="nowrap">
      {folio}
    </Anchor>
  );
}
