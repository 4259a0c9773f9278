import { Anchor, Group, Stack, Text } from '@mantine/core';
import { getFieldValue, isDocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../../ui/band';
import { FolioLink } from '../../../ui/folio-link';
import { StatusStamp } from '../../../ui/stamp';
import { useOpenCase, useTargetLabel } from '../case-context';
import type { ShowTarget } from '../evidence/use-evidence';
import { groupChecks, type CheckGroup } from '../group-checks';
import { ValueComparison } from './value-comparison';

/** A longer list is collapsed, so that it does not push the case's data out of view. */
const MAX_EXPANDED_CASE_COUNT = 2;

export function CheckList({ onShow }: { onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const { checks } = useOpenCase().request;
  return (
    <Stack component="section" aria-label={t('checks.title')} gap="xs">
      {checks.length === 0 && <Band tone="success" title={t('checks.none')} />}
      {groupChecks(checks).map((group) => (
        <FailedCheck key={group.key} group={group} onShow={onShow} />
      ))}
    </Stack>
  );
}

function FailedCheck({ group, onShow }: { group: CheckGroup; onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const getTargetLabel = useTargetLabel();
  const { request } = useOpenCase();
  const { code, target, reading, otherRequests, sharesAddress } = group;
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
      {otherRequests.length > 0 && <OtherCases requests={otherRequests} />}
      {sharesAddress && <Text>{t('checks.sharesAddress')}</Text>}
    </Band>
  );
}

function OtherCases({ requests }: { requests: CheckGroup['otherRequests'] }): ReactNode {
  const { t } = useTranslation();
  const rows = requests.map(({ id, folio, status }) => (
    <Group key={id} gap="xs" mih={28}>
      {t('checks.otherRequest')}
      <FolioLink id={id} folio={folio} />
      <StatusStamp status={status} />
    </Group>
  ));
  if (rows.length <= MAX_EXPANDED_CASE_COUNT) return rows;
  return (
    <details>
      <Anchor component="summary">{t('checks.otherRequestCount', { total: rows.length })}</Anchor>
      {rows}
    </details>
  );
}
