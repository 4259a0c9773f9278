import { Group, Text, Title } from '@mantine/core';
import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { StatusStamp } from '../../ui/stamp';
import { useOpenCase } from './case-context';

export function CaseHeader(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { request } = useOpenCase();
  return (
    <Group px="var(--page-margin)" py="xs" gap="sm">
      <Title fz={22}>{request.card.fullName}</Title>
      <Text ff="monospace" fw={700} px={6} bd="3px double var(--text)" lh={1.25}>
        {request.folio}
      </Text>
      <StatusStamp status={request.status} />
      <Text c="dimmed" ml="auto">
        {wording[locale].modalities[request.modality]} ·{' '}
        {t('case.receivedAt', { time: formatTimestamp(request.submittedAt, locale) })}
      </Text>
    </Group>
  );
}
