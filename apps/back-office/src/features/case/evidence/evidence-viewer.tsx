import { UnstyledButton } from '@mantine/core';
import type { Case, RequestDocument } from '@voter/contract';
import { documentKinds, isJustification, type DocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../../locales/format';
import { useLocale } from '../../../locales/use-locale';
import { KeyHint } from '../../../ui/key-hint';
import { useShortcuts, type Shortcut } from '../../../ui/use-shortcuts';
import { useOpenCase, useTargetLabel } from '../case-context';
import { DocumentPane } from './document-pane';
import classes from './evidence-viewer.module.css';
import type { Evidence } from './use-evidence';

/** The optional document comes last, so that each other document always has the same number key. */
const viewOrder = [...documentKinds.filter((kind) => kind !== 'stay_proof'), 'stay_proof'] as const;

export function EvidenceViewer({ evidence }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const getTargetLabel = useTargetLabel();
  const { request } = useOpenCase();
  const allDocuments = [...request.documents, ...request.earlierDocuments];
  const views = [
    null,
    ...viewOrder.filter((view) => allDocuments.some(({ kind }) => kind === view)),
  ];
  const earlierDocument = findEarlierDocument(request, evidence);

  useShortcuts(views.map((view, index): Shortcut => [`${index}`, () => evidence.showTarget(view)]));

  function describeView(view: DocumentKind | null): string {
    if (view && isJustification(view, request.modality)) return t('evidence.views.justification');
    return t(`evidence.views.${view ?? 'all'}`);
  }

  return (
    <section className={classes.viewer} aria-label={t('evidence.title')}>
      <div className={classes.toolbar}>
        {views.map((view, index) => (
          <UnstyledButton
            key={view}
            className={classes.view}
            aria-pressed={view === evidence.kind}
            aria-keyshortcuts={`${index}`}
            onClick={() => evidence.showTarget(view)}
          >
            <KeyHint keys={`${index}`} />
            {describeView(view)}
          </UnstyledButton>
        ))}
        <span className={classes.legend} aria-hidden>
          <KeyHint keys="+" />
          <KeyHint keys="−" /> {t('evidence.zoom')} <KeyHint keys="G" /> {t('evidence.rotate')}
        </span>
      </div>
      <div className={classes.panes} data-view={evidence.kind ?? 'all'}>
        {earlierDocument && (
          <DocumentPane
            key={earlierDocument.mediaId}
            area="earlier"
            title={t('evidence.earlier', {
              time: formatTimestamp(earlierDocument.uploadedAt, locale),
            })}
            document={earlierDocument}
          />
        )}
        {/* Hidden panes stay mounted, so that each file loads once and keeps its rotation. */}
        {request.documents.map((document) => (
          <DocumentPane
            key={`${document.kind}:${document.mediaId}`}
            area={document.kind}
            title={getTargetLabel(document.kind)}
            document={document}
            isHidden={!isVisibleInView(document.kind, evidence.kind)}
            hasShortcuts={document.kind === (evidence.kind ?? 'card_front')}
            onLoadStateChange={(state) => evidence.reportLoadState(document.kind, state)}
          />
        ))}
      </div>
    </section>
  );
}

function isVisibleInView(kind: DocumentKind, view: DocumentKind | null): boolean {
  // The side that carries the signature depends on the card's model.
  if (view === 'signature' && (kind === 'card_front' || kind === 'card_back')) return true;
  return view === null || view === kind;
}

function findEarlierDocument(request: Case, evidence: Evidence): RequestDocument | undefined {
  const candidates = request.earlierDocuments
    .filter(({ kind }) => kind === evidence.kind)
    .sort((first, second) => Date.parse(second.uploadedAt) - Date.parse(first.uploadedAt));
  const selected = request.earlierDocuments.find(
    ({ mediaId }) => mediaId === evidence.earlierMediaId,
  );
  return selected ?? candidates[0];
}
