import { Text } from '@mantine/core';
import { useElementSize, useInViewport, useMergedRef } from '@mantine/hooks';
import { RenderingCancelledException, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Sheet, type SheetTransform } from './sheet';

const MAX_CANVAS_SIDE_PIXELS = 4096;

interface PdfPageProps extends SheetTransform {
  page: PDFPageProxy;
  label: string;
  isLabelVisible: boolean;
  onError: () => void;
}

/** Draws pixels only: a PDF's scripts, links and forms never reach the DOM. */
export function PdfPage(props: PdfPageProps): ReactNode {
  const { page, label, isLabelVisible, zoom, rotation, onError } = props;
  const hostRef = useRef<HTMLDivElement>(null);
  const { ref: sizeRef, width: displayWidth } = useElementSize<HTMLDivElement>();
  const { ref: visibilityRef, inViewport } = useInViewport<HTMLDivElement>();
  const mergedRef = useMergedRef(hostRef, sizeRef, visibilityRef);
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const host = hostRef.current;
    // Only pages in view hold a canvas, so memory does not grow with the page count.
    if (!inViewport || displayWidth === 0) {
      host?.replaceChildren();
      page.cleanup();
      return;
    }
    const scale = Math.min(
      (displayWidth * Math.max(2, devicePixelRatio)) / width,
      MAX_CANVAS_SIDE_PIXELS / Math.max(width, height),
    );
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const task = page.render({ canvas, viewport });
    task.promise.then(
      () => host?.replaceChildren(canvas),
      (error: unknown) => {
        if (!(error instanceof RenderingCancelledException)) reportError();
      },
    );
    return () => task.cancel();
  }, [page, width, height, displayWidth, inViewport]);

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
