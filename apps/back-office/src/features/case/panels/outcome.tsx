import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../locales/use-locale';
import { Band } from '../../../ui/band';
import { useOpenCase } from '../case-context';

/** Why a request was rejected or cancelled; nothing for an active one. */
export function Outcome(): ReactNode {
  const { t } = useTranslation();
  const { reasons, cancelReasons } = wording[useLocale()];
  const { rejection, cancelReason, cancelDetails } = useOpenCase().request;
  if (rejection) {
    const reason = reasons[rejection.reasonCode].title;
    return (
      <Band tone="danger" title={t('case.rejectedFor', { reason })}>
        {rejection.note}
      </Band>
    );
  }
  return (
    cancelReason && (
      <Band tone="neutral" title={t('case.cancelledFor', { reason: cancelReasons[cancelReason] })}>
        {cancelDetails}
      </Band>
    )
  );
}
