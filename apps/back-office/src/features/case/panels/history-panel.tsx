import { Anchor, Stack } from '@mantine/core';
import { includesRole, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useStaff } from '../../../data/staff-context';
import { useLocale } from '../../../locales/use-locale';
import { StatusStamp } from '../../../ui/stamp';
import { useOpenCase, useTargetLabel } from '../case-context';
import type { ShowTarget } from '../evidence/use-evidence';
import { FreeText } from '../free-text';
import { ChangeSummary } from './change-summary';
import { Timeline, type TimelineEntry } from './timeline';

export function HistoryPanel({ onShow }: { onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const { reasons } = wording[useLocale()];
  const getTargetLabel = useTargetLabel();
  const { role } = useStaff();
  const { request } = useOpenCase();

  const observationEntries = request.observations.map(({ raisedAt, target, reasonCode, note }) => ({
    at: raisedAt,
    title: t('case.history.observed', { target: getTargetLabel(target) }),
    details: (
      <>
        {reasons[reasonCode].title}
        <FreeText label={t('case.message')} text={note} />
      </>
    ),
  }));
  const changeEntries = request.revisions.flatMap(({ at, changes }) =>
    changes.map((change) => ({
      at,
      title: t('case.history.changed', { target: getTargetLabel(change.target) }),
      details: <ChangeSummary change={change} onShow={onShow} />,
    })),
  );
  const replyEntries = request.observations.flatMap(({ answeredAt, target, reply }) => {
    if (!answeredAt || !reply) return [];
    const title = t('case.history.replied', { target: getTargetLabel(target) });
    return [{ at: answeredAt, title, details: <FreeText text={reply} /> }];
  });
  const statusEntries = request.statusEvents.map(({ at, to, note }) => ({
    at,
    title: <StatusStamp status={to} />,
    details: <FreeText text={note} />,
  }));
  const entries: TimelineEntry[] = [
    ...observationEntries,
    ...changeEntries,
    ...replyEntries,
    ...statusEntries,
  ];

  return (
    <Stack align="start">
      <Timeline entries={entries} />
      {includesRole(role, 'supervisor') && (
        <Anchor component={Link} to={`/audit?requestId=${request.id}`}>
          {t('case.history.audit')}
        </Anchor>
      )}
    </Stack>
  );
}
