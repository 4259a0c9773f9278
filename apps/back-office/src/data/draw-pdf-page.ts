import type { PDFPageProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_CANVAS_SIDE_PIXELS = 4096;

/** Starts drawing pixels only: a PDF's scripts, links and forms never reach the DOM. */
export function drawPdfPage(
  page: PDFPageProxy,
  widthPixels: number,
): { canvas: HTMLCanvasElement; task: RenderTask } {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(widthPixels / width, MAX_CANVAS_SIDE_PIXELS / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  return { canvas, task: page.render({ canvas, viewport }) };
}
