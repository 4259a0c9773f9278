import { formatInstant, listOpenModalities, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ElectionPlaceholder } from '../../components/query-states';
import { useElection, useNow } from '../../data';
import { useLanguage } from '../../locales/use-language';
import { Notice } from '../../ui/notice';

/** Says whether a new request will still be possible after cancelling, and until when. */
export function NewRequestAvailability(): ReactNode {
  const { t } = useTranslation('cancel');
  const locale = useLanguage();
  const election = useElection().data;
  const now = useNow();
  if (!election) return <ElectionPlaceholder />;

  const windows = listOpenModalities(election, now).map((modality) => ({
    modality: wording[locale].modalities[modality],
    deadline: formatInstant(
      election.windows[modality]?.closesAt ?? election.registrationClosesAt,
      locale,
    ),
  }));
  const [first] = windows;
  if (!first)
    return <Notice tone="danger" title={t('closed.title')} message={t('closed.message')} />;

  const hasOneDeadline =
    windows.length === election.modalities.length &&
    windows.every(({ deadline }) => deadline === first.deadline);
  const message = hasOneDeadline
    ? t('open.deadline', first)
    : windows.map((window) => t('open.modalityDeadline', window)).join('\n\n');
  return <Notice tone="info" title={t('open.title')} message={message} />;
}
