import { Text } from '@mantine/core';
import { useElementSize, useInViewport, useMergedRef } from '@mantine/hooks';
import { RenderingCancelledException, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { drawPdfPage } from '../../../data/draw-pdf-page';
import { Sheet, type SheetTransform } from './sheet';

interface PdfPageProps extends SheetTransform {
  page: PDFPageProxy;
  /** Shown until the page needs more pixels than this has. */
  preview?: HTMLCanvasElement;
  label: string;
  isLabelVisible: boolean;
  onError: () => void;
}

export function PdfPage(props: PdfPageProps): ReactNode {
  const { page, preview, label, isLabelVisible, zoom, rotation, onError } = props;
  const hostRef = useRef<HTMLDivElement>(null);
  const { ref: sizeRef, width: displayWidth } = useElementSize<HTMLDivElement>();
  const { ref: visibilityRef, inViewport } = useInViewport<HTMLDivElement>();
  const mergedRef = useMergedRef(hostRef, sizeRef, visibilityRef);
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });
  // Only pages in view are drawn, so memory does not grow with the page count.
  const requiredWidth = inViewport ? displayWidth * Math.max(2, devicePixelRatio) : 0;
  const drawingWidth = requiredWidth > (preview?.width ?? 0) ? requiredWidth : null;

  useLayoutEffect(() => {
    const host = hostRef.current;
    if (!drawingWidth) {
      if (preview) host?.replaceChildren(preview);
      else host?.replaceChildren();
      page.cleanup();
      return;
    }
    const { canvas, task } = drawPdfPage(page, drawingWidth);
    task.promise.then(
      () => host?.replaceChildren(canvas),
      (error: unknown) => {
        if (!(error instanceof RenderingCancelledException)) reportError();
      },
    );
    return () => task.cancel();
  }, [page, preview, drawingWidth]);

  return (
    <>
      {isLabelVisible && (
        <Text size="xs" c="dimmed" aria-hidden>
          {label}
        </Text>
      )}
      <Sheet aspectRatio={width / height} fit="width" zoom={zoom} rotation={rotation}>
        <div ref={mergedRef} role="img" aria-label={label} />
      </Sheet>
    </>
  );
}
