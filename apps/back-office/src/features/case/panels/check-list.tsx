import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { Check } from '@voter/contract';
import { getFieldValue, isDocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../../ui/band';
import { FolioLink } from '../../../ui/folio-link';
import { StatusStamp } from '../../../ui/stamp';
import { useOpenCase, useTargetLabel } from '../case-context';
import type { ShowTarget } from '../evidence/use-evidence';
import { ValueComparison } from './value-comparison';

export function CheckList({ onShow }: { onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const { checks } = useOpenCase().request;
  return (
    <Stack component="section" aria-label={t('checks.title')} gap="xs">
      {checks.length === 0 && <Band tone="success" title={t('checks.none')} />}
      {checks.map((check, index) => (
        <FailedCheck key={index} check={check} onShow={onShow} />
      ))}
    </Stack>
  );
}

function FailedCheck({ check, onShow }: { check: Check; onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const getTargetLabel = useTargetLabel();
  const { request } = useOpenCase();
  const { code, target, reading, otherRequest, sharesAddress } = check;
  const title = (
    <>
      <Anchor component="button" inherit onClick={() => onShow(target)}>
        {getTargetLabel(target)}
      </Anchor>
      : {t(`checks.codes.${code}`)}
    </>
  );
  return (
    <Band tone="warning" title={title}>
      {reading && !isDocumentKind(target) && (
        <ValueComparison
          path={target}
          left={{ label: t('checks.typed'), value: getFieldValue(request, target) }}
          right={{
            label: t(reading.isUnsure ? 'checks.readUnsure' : 'checks.read'),
            value: reading.value,
          }}
        />
      )}
      {otherRequest && (
        <Group gap="xs" mih={28}>
          {t('checks.otherRequest')}
          <FolioLink id={otherRequest.id} folio={otherRequest.folio} />
          <StatusStamp status={otherRequest.status} />
        </Group>
      )}
      {sharesAddress && <Text>{t('checks.sharesAddress')}</Text>}
    </Band>
  );
}
