import { ActionIcon, Anchor, Box } from '@mantine/core';
import type { RequestDocument } from '@voter/contract';
import type { DocumentKind } from '@voter/rules';
import { RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '../../../ui/band';
import { Loading } from '../../../ui/loading';
import { useShortcuts, type Shortcut } from '../../../ui/use-shortcuts';
import classes from './document-pane.module.css';
import { PdfPage } from './pdf-page';
import { Sheet } from './sheet';
import { useDocumentFile } from './use-document-file';
import type { LoadState } from './use-evidence';
import { useViewport } from './use-viewport';

interface DocumentPaneProps {
  /** The pane's grid area in the viewer. */
  area: DocumentKind | 'earlier';
  title: string;
  document: RequestDocument;
  isHidden?: boolean;
  hasShortcuts?: boolean;
  onLoadStateChange?: (state: LoadState) => void;
}

export function DocumentPane(props: DocumentPaneProps): ReactNode {
  const { area, title, document, isHidden, hasShortcuts, onLoadStateChange } = props;
  const { t } = useTranslation();
  const { state, file, retryLoad, reportFailure } = useDocumentFile(document);
  const { zoom, zoomIn, zoomOut, viewportProps } = useViewport();
  const [rotation, setRotation] = useState(0);

  // A proof is a page of small print, which is legible only at the pane's full width.
  const imageFit = document.kind.endsWith('_proof') ? 'width' : 'contain';

  const reportState = useEffectEvent((next: LoadState) => onLoadStateChange?.(next));
  // A refreshed case may have lost a document, so every pane then reports again.
  useEffect(() => reportState(state), [state, document]);

  const tools = [
    { key: '-', label: t('evidence.zoomOut'), Icon: ZoomOut, onClick: zoomOut },
    { key: '[plus]', label: t('evidence.zoomIn'), Icon: ZoomIn, onClick: zoomIn },
    {
      key: 'G',
      label: t('evidence.rotate'),
      Icon: RotateCw,
      onClick: () => setRotation((degrees) => (degrees + 90) % 360),
    },
  ];
  useShortcuts(hasShortcuts ? tools.map(({ key, onClick }): Shortcut => [key, onClick]) : []);

  return (
    <Box
      component="figure"
      className={classes.pane}
      style={{ '--area': area }}
      data-area={area}
      hidden={isHidden}
      aria-label={title}
      aria-busy={state === 'loading'}
    >
      <figcaption className={classes.caption}>
        <span className={classes.title}>{title}</span>
        {tools.map(({ key, label, Icon, onClick }) => (
          <ActionIcon key={key} size={26} aria-label={label} title={label} onClick={onClick}>
            <Icon size={15} />
          </ActionIcon>
        ))}
      </figcaption>
      <div className={classes.viewport} tabIndex={0} data-zoomed={zoom > 1} {...viewportProps}>
        {state === 'loading' && <Loading />}
        {state === 'failed' && (
          <Band tone="danger" role="alert" title={t('evidence.failed')}>
            <Anchor component="button" onClick={retryLoad}>
              {t('common.retry')}
            </Anchor>
          </Band>
        )}
        {file?.type === 'image' && (
          <Sheet aspectRatio={file.aspectRatio} fit={imageFit} zoom={zoom} rotation={rotation}>
            <img src={file.objectUrl} alt={title} draggable={false} onError={reportFailure} />
          </Sheet>
        )}
        {file?.type === 'pdf' &&
          file.pages.map((page) => (
            <PdfPage
              key={page.pageNumber}
              page={page}
              preview={page.pageNumber === 1 ? file.firstPagePreview : undefined}
              label={t('evidence.page', { number: page.pageNumber, total: file.pages.length })}
              isLabelVisible={file.pages.length > 1}
              zoom={zoom}
              rotation={rotation}
              onError={reportFailure}
            />
          ))}
      </div>
    </Box>
  );
}
