import { wording, type ReasonCode } from '@voter/rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../locales/use-language';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import type { Tone } from '../ui/theme';

interface ReasonNoticeProps extends PropsWithChildren {
  tone: Tone;
  /** An observation or a rejection. */
  reason: { reasonCode: ReasonCode; note: string | null };
}

export function ReasonNotice({ tone, reason, children }: ReasonNoticeProps): ReactNode {
  const { t } = useTranslation('requestDetail');
  const { title, problem, remedy } = wording[useLanguage()].reasons[reason.reasonCode];
  return (
    <Notice tone={tone} title={title} message={`${problem} ${remedy}`}>
      {reason.note ? (
        <Text variant="hint" color="text">
          {t('reviewerNote', { note: reason.note })}
        </Text>
      ) : null}
      {children}
    </Notice>
  );
}
