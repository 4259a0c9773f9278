import { Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
}

export function EmptyState({ icon: Icon, title, hint }: EmptyStateProps): ReactNode {
  return (
    <Stack role="status" align="center" ta="center" gap={4} p="xl" bg="var(--surface)">
      <Icon size={32} color="var(--accent)" nonScalingStroke />
      <Text ff="heading" fw={700} size="xl">
        {title}
      </Text>
      {hint && (
        <Text c="dimmed" maw={520}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}
