import { Group, Stack, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './page.module.css';
import { usePageTitle } from './use-page-title';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  usePageTitle(title);
  return (
    <Stack className={classes.page} gap="lg">
      <Group justify="space-between" align="end">
        <div>
          <Title>{title}</Title>
          {description && <Text c="dimmed">{description}</Text>}
        </div>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}

export function Section({ title, description, actions, children }: PageProps): ReactNode {
  const titleId = useId();
  return (
    <Stack component="section" aria-labelledby={titleId} gap="xs" miw={0}>
      <Group className={classes.sectionHeading} justify="space-between" align="end">
        <Title order={2} id={titleId}>
          {title}
        </Title>
        {actions}
      </Group>
      {description && <Text c="dimmed">{description}</Text>}
      {children}
    </Stack>
  );
}
