import type { RequestDocument } from '@voter/contract';
import type { DocumentKind } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentControls } from '../../data';
import { Button } from '../../ui/button';
import { Column, LinkRow } from '../../ui/layout';
import { SignatureModal } from './signature-modal';

interface SlotActionsProps {
  slot: AttachmentControls;
  requestId: string;
  kind: DocumentKind;
  label: string;
  submittedDocuments: RequestDocument[];
  suggestsRetake: boolean;
}

export function SlotActions({
  slot,
  requestId,
  kind,
  label,
  submittedDocuments,
  suggestsRetake,
}: SlotActionsProps): ReactNode {
  const { t } = useTranslation('documents');
  const [isReplacing, setIsReplacing] = useState(false);
  const [isSigning, setIsSigning] = useState(false);
  const isSignature = kind === 'signature';
  const linkButtonProps = {
    variant: 'link',
    subject: label,
    isDisabled: slot.isPreparing,
  } as const;
  const secondaryButtonProps = { ...linkButtonProps, variant: 'secondary' } as const;
  const cameraLabel = suggestsRetake ? t('sources.retake') : t('sources.camera');
  const removeButton = slot.attachment && (
    <Button {...linkButtonProps} icon="trash" label={t('remove')} onPress={slot.remove} />
  );

  if (slot.attachment && !isReplacing && !suggestsRetake) {
    return (
      <LinkRow>
        <Button
          {...linkButtonProps}
          icon="retry"
          label={t('replace')}
          onPress={() => setIsReplacing(true)}
        />
        {removeButton}
      </LinkRow>
    );
  }
  return (
    <Column gap="xs">
      {isSignature && (
        <Button
          {...secondaryButtonProps}
          icon="edit"
          label={t('sources.pad')}
          onPress={() => setIsSigning(true)}
        />
      )}
      <Button
        {...(isSignature ? linkButtonProps : secondaryButtonProps)}
        icon="camera"
        label={isSignature ? t('sources.inkPhoto') : cameraLabel}
        onPress={() => slot.attachFrom('camera')}
      />
      <LinkRow>
        <Button
          {...linkButtonProps}
          icon="image"
          label={t('sources.library')}
          onPress={() => slot.attachFrom('library')}
        />
        <Button
          {...linkButtonProps}
          icon="file"
          label={t('sources.files')}
          onPress={() => slot.attachFrom('files')}
        />
        {removeButton}
      </LinkRow>
      {isSigning && (
        <SignatureModal
          requestId={requestId}
          submittedDocuments={submittedDocuments}
          onSign={slot.attachFile}
          onClose={() => setIsSigning(false)}
        />
      )}
    </Column>
  );
}
