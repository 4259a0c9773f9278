import type { RequestDocument, VoterRequest } from '@voter/contract';
import { describeTarget, mimeTypes } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAction } from '../../components/use-action';
import { useDocumentPreview, useRequestActions } from '../../data';
import { DocumentThumbnail } from '../../forms/documents/document-thumbnail';
import { formatDay } from '../../locales/format-day';
import { useLanguage } from '../../locales/use-language';
import { Button } from '../../ui/button';
import { MediaRow } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function DocumentList({ request }: { request: VoterRequest }): ReactNode {
  const { t } = useTranslation('requestDetail');
  return (
    <Section title={t('sections.documents')}>
      {request.documents.map((document) => (
        <DocumentRow key={document.kind} request={request} document={document} />
      ))}
    </Section>
  );
}

interface DocumentRowProps {
  request: VoterRequest;
  document: RequestDocument;
}

function DocumentRow({ request, document }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('requestDetail', { keyPrefix: 'document' });
  const locale = useLanguage();
  const previewUri = useDocumentPreview(document);
  const { shareDocument } = useRequestActions(request);
  const { run, isBusy, failureCode } = useAction(() => shareDocument(document));
  const label = describeTarget(document.kind, request.modality, locale);
  const isPdf = document.mime === mimeTypes.pdf;

  return (
    <>
      <MediaRow
        media={
          <DocumentThumbnail
            kind={document.kind}
            modality={request.modality}
            uri={previewUri}
            isPdf={isPdf}
          />
        }
      >
        <Text variant="label">{label}</Text>
        <Text variant="hint">{formatDay(document.uploadedAt, locale)}</Text>
        {document.state === 'rejected' && (
          <Text variant="caption" color="warning">
            {t('observed')}
          </Text>
        )}
        {isPdf && (
          <Button
            variant="link"
            icon="download"
            label={t('download')}
            subject={label}
            isBusy={isBusy}
            onPress={run}
          />
        )}
      </MediaRow>
      {failureCode && <FailureNotice code={failureCode} />}
    </>
  );
}
