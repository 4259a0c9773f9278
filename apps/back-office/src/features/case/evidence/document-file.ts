import { mimeTypes } from '@voter/rules';
import {
  GlobalWorkerOptions,
  PDFWorker,
  getDocument,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

export type DocumentFile = { dispose: () => void } & (
  { type: 'image'; objectUrl: string; aspectRatio: number } | { type: 'pdf'; pages: PDFPageProxy[] }
);

GlobalWorkerOptions.workerSrc = workerUrl;

// One worker serves every PDF: starting one takes longer than opening a case.
const worker = new PDFWorker();
const resourcesUrl = `${location.origin}${import.meta.env.BASE_URL}pdfjs`;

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
    const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
    return { type: 'pdf', pages: await Promise.all(pages), dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}
