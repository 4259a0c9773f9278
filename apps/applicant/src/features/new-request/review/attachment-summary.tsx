import { describeTarget, type DocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachment, useAttachmentPreview, useCardReading } from '../../../data';
import { AttachmentStatus } from '../../../forms/documents/attachment-status';
import { DocumentThumbnail } from '../../../forms/documents/document-thumbnail';
import { listRetakeReasons } from '../../../forms/documents/retake-reasons';
import { useLanguage } from '../../../locales/use-language';
import { InlineMessage } from '../../../ui/inline-message';
import { MediaRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useWizardTerms } from '../wizard/draft-guard';

export function AttachmentSummary({ kinds }: { kinds: readonly DocumentKind[] }): ReactNode {
  return kinds.map((kind) => <AttachmentRow key={kind} kind={kind} />);
}

function AttachmentRow({ kind }: { kind: DocumentKind }): ReactNode {
  const { t } = useTranslation('documents');
  const { requestId, modality } = useWizardTerms();
  const label = describeTarget(kind, modality, useLanguage());
  const { attachment } = useAttachment({ requestId, kind });
  const previewUri = useAttachmentPreview(attachment);
  const retakeReasons = listRetakeReasons(kind, attachment, useCardReading().advice);
  return (
    <MediaRow
      media={
        <DocumentThumbnail
          kind={kind}
          modality={modality}
          uri={previewUri}
          isPdf={attachment?.format === 'pdf'}
        />
      }
    >
      <Text>{label}</Text>
      {attachment ? (
        <AttachmentStatus label={label} attachment={attachment} />
      ) : (
        <Text variant="hint">{t('states.omitted')}</Text>
      )}
      {retakeReasons.map((code) => (
        <InlineMessage key={code} tone="warning" text={t(`advice.${code}.title`)} />
      ))}
    </MediaRow>
  );
}
