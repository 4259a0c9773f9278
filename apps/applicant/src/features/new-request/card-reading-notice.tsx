import { useNavigation } from '@react-navigation/native';
import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftValue, type CardReadingStatus } from '../../data';
import { useLanguage } from '../../locales/use-language';
import type { Navigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

const appearances = {
  reading: { tone: 'info', icon: 'clock' },
  delayed: { tone: 'info', icon: 'offline' },
  unavailable: { tone: 'info', icon: 'edit' },
  partial: { tone: 'warning', icon: 'warning' },
  read: { tone: 'success', icon: 'success' },
} as const;

export function CardReadingNotice({ reading }: { reading: CardReadingStatus }): ReactNode {
  const { t } = useTranslation(['newRequest', 'documents']);
  const { targets } = wording[useLanguage()];
  const navigation = useNavigation<Navigation>();
  const isConfirmed = useDraftValue((draft) => draft?.isCardConfirmed);
  const hasEmptyField = useDraftValue(
    (draft) => draft !== null && Object.values(draft.fields.card).includes(''),
  );

  if (reading.advice.length > 0) {
    return reading.advice.map(({ side, code }) => (
      <Notice
        key={`${side}.${code}`}
        tone="warning"
        title={t(`documents:advice.${code}.title`)}
        message={`${targets[`card_${side}`]}. ${t(`documents:advice.${code}.message`)}`}
      >
        <Button
          variant="secondary"
          icon="camera"
          label={t('documents:sources.retake')}
          subject={targets[`card_${side}`]}
          onPress={() => navigation.popTo('CardPhotos')}
        />
      </Notice>
    ));
  }
  if (reading.state === 'idle' || isConfirmed) return null;

  // The CURP is checked on the next step.
  const needsHelp = hasEmptyField || reading.unsure.some((field) => field !== 'populationCode');
  const state = reading.state === 'read' && needsHelp ? 'partial' : reading.state;
  return (
    <Notice
      {...appearances[state]}
      title={t(`cardDetails.${state}.title`)}
      message={t(`cardDetails.${state}.message`)}
    />
  );
}
