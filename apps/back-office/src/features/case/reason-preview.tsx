import { Text } from '@mantine/core';
import {
  describeTarget,
  formatInstant,
  wording,
  type Locale,
  type ReasonCode,
  type Target,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../locales/use-locale';
import { Band } from '../../ui/band';
import { useOpenCase } from './case-context';
import { FreeText } from './free-text';

/** An erased account has no language, so the reviewer's is used. */
export function useApplicantLocale(): Locale {
  const staffLocale = useLocale();
  return useOpenCase().request.applicant?.locale ?? staffLocale;
}

interface ReasonPreviewProps {
  reasonCode: ReasonCode;
  note: string | null;
  /** Given for an observation, and absent for a rejection. */
  target?: Target;
}

/** An observation or a rejection, as the applicant reads it. */
export function ReasonPreview({ reasonCode, note, target }: ReasonPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { modality } = useOpenCase().request;
  const locale = useApplicantLocale();
  const { title, problem, remedy } = wording[locale].reasons[reasonCode];
  return (
    <div lang={locale}>
      <Band
        tone={target ? 'warning' : 'danger'}
        title={target ? `${describeTarget(target, modality, locale)}: ${title}` : title}
      >
        <Text>
          {problem} {remedy}
        </Text>
        <FreeText label={t('case.applicant.reviewerNote', { lng: locale })} text={note} />
      </Band>
    </div>
  );
}

export function DeadlinePreview({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOpenCase();
  const locale = useApplicantLocale();
  return (
    <Text lang={locale} fw={700}>
      {t('case.applicant.answerBy', { lng: locale, time: formatInstant(dueAt, locale, timeZone) })}
    </Text>
  );
}
