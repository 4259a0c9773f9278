import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Helplines } from '../../components/official-channels';
import { useElection } from '../../data';
import { Notice } from '../../ui/notice';

export function HelplineOffer(): ReactNode {
  const { t } = useTranslation('cancel');
  const election = useElection().data;
  return (
    <Notice tone="info" title={t('helpline.title')} message={t('helpline.message')}>
      {election && <Helplines election={election} />}
    </Notice>
  );
}
