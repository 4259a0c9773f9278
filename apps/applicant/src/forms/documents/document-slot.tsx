import type { RequestDocument } from '@voter/contract';
import {
  describeTarget,
  isDocumentRequired,
  isJustification,
  type CardReading,
  type DocumentKind,
  type Modality,
} from '@voter/rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAttachment, useAttachmentPreview } from '../../data';
import { useLanguage } from '../../locales/use-language';
import { MediaRow } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AttachmentStatus } from './attachment-status';
import { DocumentThumbnail } from './document-thumbnail';
import { listRetakeReasons } from './retake-reasons';
import { SlotActions } from './slot-actions';
import { UploadFailureNotice } from './upload-failure-notice';

interface DocumentSlotProps extends PropsWithChildren {
  requestId: string;
  kind: DocumentKind;
  modality: Modality;
  /** Shown under the title, before the guidance. */
  introduction?: ReactNode;
  /** The card reader's reasons for a retake. */
  advice?: CardReading['advice'];
  /** A submitted request's documents, so that the signature pad can show its card. */
  submittedDocuments?: RequestDocument[];
  /** Hides the ways to attach a file, until a consent in `children` is given. */
  isLocked?: boolean;
}

/** Says what counts as this document, and attaches, previews, replaces and deletes it. */
export function DocumentSlot({
  requestId,
  kind,
  modality,
  introduction,
  advice = [],
  submittedDocuments = [],
  isLocked = false,
  children,
}: DocumentSlotProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const label = describeTarget(kind, modality, useLanguage());
  const slot = useAttachment({ requestId, kind });
  const { attachment, isPreparing, refusal } = slot;
  const previewUri = useAttachmentPreview(attachment);
  const guidanceKey = isJustification(kind, modality) ? 'justification' : kind;
  const retakeReasons = listRetakeReasons(kind, attachment, advice);

  return (
    <Section title={isDocumentRequired(kind, modality) ? label : t('common:optional', { label })}>
      {introduction}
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
        {(attachment ?? isPreparing) && (
          <AttachmentStatus label={label} attachment={isPreparing ? null : attachment} />
        )}
        <Text variant="hint">{t(`guidance.${guidanceKey}`)}</Text>
      </MediaRow>
      {children}
      {refusal && <FailureNotice code={refusal} />}
      {attachment?.state === 'failed' && (
        <UploadFailureNotice failure={attachment} onRetry={slot.retry} />
      )}
      {retakeReasons.map((code) => (
        <Notice
          key={code}
          tone="warning"
          title={t(`advice.${code}.title`)}
          message={t(`advice.${code}.message`)}
        />
      ))}
      {!isLocked && (
        <SlotActions
          key={attachment?.id}
          slot={slot}
          requestId={requestId}
          kind={kind}
          label={label}
          submittedDocuments={submittedDocuments}
          suggestsRetake={retakeReasons.length > 0}
        />
      )}
    </Section>
  );
}
