import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PagerProps {
  /** The cursors that led to the current page; empty on the first. */
  cursors: string[];
  nextCursor: string | null;
  onChange: (cursors: string[]) => void;
}

export function Pager({ cursors, nextCursor, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  if (cursors.length === 0 && nextCursor === null) return null;
  return (
    <Group component="nav" aria-label={t('common.pages')} justify="end">
      <Button
        variant="default"
        size="xs"
        disabled={cursors.length === 0}
        onClick={() => onChange(cursors.slice(0, -1))}
      >
        {t('common.previousPage')}
      </Button>
      <Text>{t('common.page', { number: cursors.length + 1 })}</Text>
      <Button
        variant="default"
        size="xs"
        disabled={nextCursor === null}
        onClick={() => {
          if (nextCursor !== null) onChange([...cursors, nextCursor]);
        }}
      >
        {t('common.nextPage')}
      </Button>
    </Group>
  );
}
