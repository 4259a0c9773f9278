import { useNavigation } from '@react-navigation/native';
import { listOpenModalities } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Helplines } from '../../../components/official-channels';
import { useNow } from '../../../data';
import type { Navigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { useWizardTerms } from './draft-guard';

export function ClosedWindowNotice({ isOnReview }: { isOnReview: boolean }): ReactNode {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation<Navigation>();
  const { election, modality } = useWizardTerms();
  const openModalities = listOpenModalities(election, useNow());
  if (openModalities.includes(modality)) return null;
  return (
    <Notice tone="warning" title={t('closed.title')} message={t('closed.message')}>
      {openModalities.length > 0 ? (
        <Button
          variant="link"
          label={t('closed.action')}
          onPress={() =>
            isOnReview
              ? navigation.push('Modality', { from: 'review' })
              : navigation.popTo('Modality')
          }
        />
      ) : (
        <Helplines election={election} />
      )}
    </Notice>
  );
}
