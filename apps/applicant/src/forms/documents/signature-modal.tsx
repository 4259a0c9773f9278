import type { RequestDocument } from '@voter/contract';
import { wording, type CardSide } from '@voter/rules';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttachment, useAttachmentPreview, useDocumentPreview } from '../../data';
import type { DocumentFile } from '../../device/device';
import { renderSignature } from '../../device/render-signature';
import { useLanguage } from '../../locales/use-language';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { Column } from '../../ui/layout';
import { ModalPage } from '../../ui/modal-page';
import { Photo } from '../../ui/photo';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { SignaturePad } from './signature-pad';
import { isSignature, padSize, type Stroke } from './signature-strokes';

interface CardReferenceProps {
  requestId: string;
  submittedDocuments: RequestDocument[];
}

interface SignatureModalProps extends CardReferenceProps {
  onSign: (file: DocumentFile) => unknown;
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
        onSign(renderSignature({ ...padSize, strokes }));
        onClose();
      }}
    />
  );
  return (
    <ModalPage
      title={t('pad.title')}
      introduction={t('pad.introduction')}
      isScrollEnabled={!isDrawing}
      onClose={onClose}
    >
      <Column gap="xs" style={styles.content}>
        <CardReference {...card} />
        <SignaturePad strokes={strokes} setStrokes={setStrokes} onDrawingChange={setIsDrawing} />
        <Column gap="xs" style={styles.actions}>
          {confirmButton}
          <Button
            variant="link"
            icon="retry"
            label={t('pad.clear')}
            onPress={() => setStrokes([])}
          />
          <Text variant="hint">{t('pad.alternative')}</Text>
        </Column>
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
    <View>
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
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the card, the pad and the button in view together on a laptop.
  content: { maxWidth: 372 },
  actions: { marginTop: spacing.sm },
});
