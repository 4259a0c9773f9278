import { useNavigation } from '@react-navigation/native';
import type { VoterRequest } from '@voter/contract';
import { listOpenModalities } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasActiveRequest } from '../../components/use-has-active-request';
import { useDraftActions, useDraftValue, useElection, useNow } from '../../data';
import type { Navigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

export function NewRequestOffer({ request }: { request: VoterRequest }): ReactNode {
  const { t } = useTranslation('requestDetail', { keyPrefix: 'newRequest' });
  const navigation = useNavigation<Navigation>();
  const election = useElection().data;
  const now = useNow();
  const hasActiveRequest = useHasActiveRequest();
  const hasDraft = useDraftValue((draft) => draft !== null);
  const { startDraftFrom } = useDraftActions();

  if (!election || hasActiveRequest) return null;
  if (listOpenModalities(election, now).length === 0) return <Text>{t('closed')}</Text>;

  function openDraft(): void {
    // The documents are copied in the background while the person checks the first steps.
    if (!hasDraft) void startDraftFrom(request);
    navigation.navigate('Modality');
  }

  return (
    <>
      <Text>{hasDraft ? t('hasDraft') : t('offer')}</Text>
      <Button label={hasDraft ? t('continue') : t('start')} onPress={openDraft} />
    </>
  );
}
