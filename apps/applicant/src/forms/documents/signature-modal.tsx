import type { RequestDocument } from '@voter/contract';
import { wording, type CardSide } from '@voter/rules';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachment, useAttachmentPreview, useDocumentPreview } from '../../data';
import type { SignatureDrawing } from '../../device/render-signature';
import { useLanguage } from '../../locales/use-language';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { Column } from '../../ui/layout';
import { ModalPage } from '../../ui/modal-page';
import { Photo } from '../../ui/photo';
import { SignaturePad } from './signature-pad';
import { isSignature, padSize, type Stroke } from './signature-strokes';

interface CardReferenceProps {
  requestId: string;
  submittedDocuments: RequestDocument[];
}

interface SignatureModalProps extends CardReferenceProps {
  onSign: (drawing: SignatureDrawing) => unknown;
  onClose: () => void;
}

export function SignatureModal({ onSign, onClose, ...card }: SignatureModalProps): ReactNode {
  const { t } = useTranslation('documents');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isDrawing, setIsDrawing] = useState(false);
  const confirmButton = (
    <GuardedButton
      label={t('pad.confirm')}
      blockedReason={isSignature(strokes) ? undefined : t('pad.missing')}
      onPress={() => {
        onSign({ ...padSize, strokes });
        onClose();
      }}
    />
  );
  return (
    <ModalPage
      title={t('pad.title')}
      introduction={t('pad.introduction')}
      footer={confirmButton}
      isScrollEnabled={!isDrawing}
      onClose={onClose}
    >
      <Column gap="xs">
        <CardReference {...card} />
        <SignaturePad strokes={strokes} setStrokes={setStrokes} onDrawingChange={setIsDrawing} />
        <Button variant="link" icon="retry" label={t('pad.clear')} onPress={() => setStrokes([])} />
      </Column>
    </ModalPage>
  );
}

// Memoized, because the modal renders again for each point of a stroke.
const CardReference = memo(function CardReference({
  requestId,
  submittedDocuments,
}: CardReferenceProps): ReactNode {
  const { t } = useTranslation('documents');
  const locale = useLanguage();
  const [side, setSide] = useState<CardSide>('front');
  const otherSide = side === 'front' ? 'back' : 'front';
  const kind = `card_${side}` as const;
  const attachedUri = useAttachmentPreview(useAttachment({ requestId, kind }).attachment);
  const submittedUri = useDocumentPreview(
    submittedDocuments.find((document) => document.kind === kind),
  );
  const uri = attachedUri ?? submittedUri;
  if (!uri && side === 'front') return null;
  return (
    <>
      {uri ? (
        <Photo
          uri={uri}
          label={wording[locale].targets[kind]}
          aspectRatio={padSize.width / padSize.height}
        />
      ) : null}
      <Button
        variant="link"
        icon="image"
        label={t(`pad.show.${otherSide}`)}
        onPress={() => setSide(otherSide)}
      />
    </>
  );
});
