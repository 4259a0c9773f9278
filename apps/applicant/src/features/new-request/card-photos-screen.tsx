import { cardSides, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachedKinds, useAttachment, useCardReading } from '../../data';
import { DocumentSlot } from '../../forms/documents/document-slot';
import { useLanguage } from '../../locales/use-language';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { useWizardTerms } from './wizard/draft-guard';
import { StepScreen } from './wizard/step-screen';
import { useStepNavigation } from './wizard/use-step-navigation';

export function CardPhotosScreen(): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const { targets } = wording[useLanguage()];
  const { requestId, modality } = useWizardTerms();
  const { goForward, isFromReview } = useStepNavigation();
  const { advice } = useCardReading();
  const attachedKinds = useAttachedKinds(requestId);
  const missingSides = cardSides.filter((side) => !attachedKinds.includes(`card_${side}`));

  const footer = (
    <>
      <GuardedButton
        label={t('common:next')}
        missingItems={missingSides.map((side) => targets[`card_${side}`])}
        onPress={goForward}
      />
      {missingSides.length > 0 && !isFromReview && (
        <Button variant="link" label={t('cardPhotos.skip')} onPress={goForward} />
      )}
    </>
  );

  return (
    <StepScreen
      title={t('cardPhotos.title')}
      introduction={t('cardPhotos.introduction')}
      footer={footer}
    >
      {cardSides.map((side) => (
        <DocumentSlot
          key={side}
          requestId={requestId}
          kind={`card_${side}`}
          modality={modality}
          advice={advice}
        >
          {side === 'back' && <SamePdfButton />}
        </DocumentSlot>
      ))}
    </StepScreen>
  );
}

/** A scan often has both sides of the card in one PDF. */
function SamePdfButton(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { requestId } = useWizardTerms();
  const front = useAttachment({ requestId, kind: 'card_front' }).attachment;
  const back = useAttachment({ requestId, kind: 'card_back' });
  if (front?.format !== 'pdf' || front.state === 'failed' || back.attachment) return null;
  return (
    <Button
      variant="secondary"
      icon="copy"
      label={t('cardPhotos.samePdf')}
      onPress={() => back.attachCopyOf('card_front')}
    />
  );
}
