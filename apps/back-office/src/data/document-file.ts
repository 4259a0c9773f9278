import { mimeTypes } from '@voter/rules';
import {
  GlobalWorkerOptions,
  PDFWorker,
  getDocument,
  version as pdfjsVersion,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { drawPdfPage } from './draw-pdf-page';

export type DocumentFile = { dispose: () => void } & (
  | { type: 'image'; objectUrl: string; aspectRatio: number }
  | { type: 'pdf'; pages: PDFPageProxy[]; firstPagePreview: HTMLCanvasElement }
);

/** Sharp in the overview at 1366 × 768. A larger view draws the page again. */
const PREVIEW_WIDTH_PIXELS = 768;

GlobalWorkerOptions.workerSrc = workerUrl;

// One worker serves every PDF: starting one takes longer than opening a case.
const worker = new PDFWorker();
const resourcesUrl = `${location.origin}${import.meta.env.BASE_URL}assets/pdfjs-${pdfjsVersion}`;

/** Rejects if `bytes` cannot be decoded. */
export function decodeFile(bytes: Uint8Array<ArrayBuffer>, mime: string): Promise<DocumentFile> {
  return mime === mimeTypes.pdf ? decodePdf(bytes) : decodeImage(new Blob([bytes], { type: mime }));
}

async function decodeImage(blob: Blob): Promise<DocumentFile> {
  const objectUrl = URL.createObjectURL(blob);
  const dispose = (): void => URL.revokeObjectURL(objectUrl);
  try {
    const image = new Image();
    image.src = objectUrl;
    await image.decode();
    return { type: 'image', objectUrl, aspectRatio: image.width / image.height, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}

async function decodePdf(data: Uint8Array): Promise<DocumentFile> {
  const task = getDocument({
    data,
    worker,
    isEvalSupported: false,
    // The bundled fonts make a page look the same on every reviewer's computer.
    useSystemFonts: false,
    cMapUrl: `${resourcesUrl}/cmaps/`,
    iccUrl: `${resourcesUrl}/iccs/`,
    standardFontDataUrl: `${resourcesUrl}/standard_fonts/`,
    wasmUrl: `${resourcesUrl}/wasm/`,
  });
  const dispose = (): void => void task.destroy();
  try {
    const pdf = await task.promise;
    const pages = await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
    );
    const preview = drawPdfPage(await pdf.getPage(1), PREVIEW_WIDTH_PIXELS);
    await preview.task.promise;
    return { type: 'pdf', pages, firstPagePreview: preview.canvas, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}
