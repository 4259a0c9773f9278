import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Text that a person wrote, with its line breaks; nothing if there is none. */
export function FreeText({ label, text }: { label?: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Text style={{ whiteSpace: 'pre-line' }}>
      {label && <b>{label}: </b>}
      {text}
    </Text>
  );
}
