import { Stack, Text } from '@mantine/core';
import {
  formatInstant,
  getAnswerDeadline,
  listApplicantActions,
  listOpenObservations,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../../locales/format';
import { useLocale } from '../../../locales/use-locale';
import { Section } from '../../../ui/page';
import { StatusStamp } from '../../../ui/stamp';
import { useOpenCase, useTargetLabel } from '../case-context';
import { DeadlinePreview, ReasonPreview, useApplicantLocale } from '../reason-preview';
import { NoticeList } from './notice-list';

export function HelplinePanel(): ReactNode {
  return (
    <Stack gap="lg">
      <ApplicantView />
      <NoticeList />
    </Stack>
  );
}

function ApplicantView(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const applicantLocale = useApplicantLocale();
  const getTargetLabel = useTargetLabel();
  const { request, timeZone } = useOpenCase();
  const dueAt = request.status === 'observed' ? getAnswerDeadline(request.observations) : null;
  const now = new Date(request.serverTime);
  const actions = listApplicantActions({ request, election: request, now });
  const actionDetails = {
    targets: formatList(request.editableFields.map(getTargetLabel), locale),
    time: formatInstant(request.cancelClosesAt, locale, timeZone),
  };

  return (
    <Section title={t('case.applicant.title')}>
      <div lang={applicantLocale}>
        <StatusStamp status={request.status} locale={applicantLocale} />
      </div>
      {dueAt && (
        <>
          <DeadlinePreview dueAt={dueAt} />
          {listOpenObservations(request.observations).map(({ id, target, reasonCode, note }) => (
            <ReasonPreview key={id} target={target} reasonCode={reasonCode} note={note} />
          ))}
        </>
      )}
      {request.rejection && <ReasonPreview {...request.rejection} />}
      {actions.length === 0 && <Text>{t('case.applicant.noActions')}</Text>}
      {actions.map((action) => (
        <Text key={action}>{t(`case.applicant.actions.${action}`, actionDetails)}</Text>
      ))}
    </Section>
  );
}
