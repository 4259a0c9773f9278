import type { VoterRequest } from '@voter/contract';
import { describeTarget, formatInstant, getAnswerDeadline, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonNotice } from '../../components/reason-notice';
import { useLanguage } from '../../locales/use-language';
import { Notice } from '../../ui/notice';

interface StatusNoticeProps {
  request: VoterRequest;
  isEditable: boolean;
}

/** Says what to do and by when, or why the request ended. */
export function StatusNotice({ request, isEditable }: StatusNoticeProps): ReactNode {
  const { t } = useTranslation('requestDetail', { keyPrefix: 'status' });
  const locale = useLanguage();
  const { status, modality, rejection, cancelReason, cancelDetails } = request;
  const deadline = getAnswerDeadline(request.observations);
  const items = request.editableFields
    .map((target) => describeTarget(target, modality, locale))
    .join(', ');

  if (rejection) return <ReasonNotice tone="danger" reason={rejection} />;
  if (cancelReason) {
    const reason = wording[locale].cancelReasons[cancelReason];
    const message = t('cancelled.message', { reason, details: cancelDetails ?? '' });
    return <Notice tone="info" icon="cancelled" title={t('cancelled.title')} message={message} />;
  }
  if (deadline) {
    const title = t('observed.title', { deadline: formatInstant(deadline, locale) });
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={title}
        message={t('observed.message', { items })}
      />
    );
  }
  if (isEditable) {
    return <Notice tone="info" icon="edit" title={t('editable.title')} message={items} />;
  }
  if (status === 'accepted') {
    return (
      <Notice tone="success" title={t('accepted.title')} message={t(`accepted.${modality}`)} />
    );
  }
  return <Notice tone="info" title={t('pending.title')} message={t('pending.message')} />;
}
