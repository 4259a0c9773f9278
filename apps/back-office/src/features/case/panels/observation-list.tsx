import { Anchor, Stack, Text } from '@mantine/core';
import type { Observation, Revision } from '@voter/contract';
import { formatInstant, hasPassed, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../locales/use-locale';
import { Band } from '../../../ui/band';
import { useOpenCase, useTargetLabel } from '../case-context';
import type { ShowTarget } from '../evidence/use-evidence';
import { FreeText } from '../free-text';
import { ChangeSummary, type Change } from './change-summary';

/** The observations that await an answer or a decision. Resolved ones are in the history. */
export function ObservationList({ onShow }: { onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const pending = useOpenCase().request.observations.filter(({ state }) => state !== 'resolved');
  if (pending.length === 0) return null;
  return (
    <Stack component="section" aria-label={t('case.observations')} gap="xs">
      {pending.map((observation) => (
        <PendingObservation key={observation.id} observation={observation} onShow={onShow} />
      ))}
    </Stack>
  );
}

interface PendingObservationProps {
  observation: Observation;
  onShow: ShowTarget;
}

function PendingObservation({ observation, onShow }: PendingObservationProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const getTargetLabel = useTargetLabel();
  const { request, timeZone } = useOpenCase();
  const { target, reasonCode, note, reply, dueAt } = observation;
  const title = (
    <>
      <Anchor component="button" inherit onClick={() => onShow(target)}>
        {getTargetLabel(target)}
      </Anchor>
      : {wording[locale].reasons[reasonCode].title}
    </>
  );
  const message = <FreeText label={t('case.message')} text={note} />;

  if (observation.state === 'open') {
    const isOverdue = hasPassed(dueAt, new Date(request.serverTime));
    const time = formatInstant(dueAt, locale, timeZone);
    return (
      <Band tone={isOverdue ? 'danger' : 'warning'} title={title}>
        {message}
        <Text>{t(isOverdue ? 'case.overdueSince' : 'case.awaitingUntil', { time })}</Text>
      </Band>
    );
  }
  const change = findCorrection(observation, request.revisions);
  return (
    <Band tone="info" title={title}>
      {message}
      <FreeText label={t('case.reply')} text={reply} />
      {change ? <ChangeSummary change={change} onShow={onShow} /> : t('case.answeredWithoutChange')}
    </Band>
  );
}

function findCorrection(observation: Observation, revisions: Revision[]): Change | undefined {
  return revisions
    .filter(({ at }) => Date.parse(at) >= Date.parse(observation.raisedAt))
    .flatMap(({ changes }) => changes)
    .findLast(({ target }) => target === observation.target);
}
