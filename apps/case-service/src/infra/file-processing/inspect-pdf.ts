import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { MAX_PDF_PAGE_COUNT, type FileDefect } from './file-outcome';

const MAX_EMBEDDED_IMAGE_PIXEL_COUNT = 210_000_000;
// Matches `/Width 800 /Height 600` in either order, within one object.
const DIMENSION_PAIR =
  /\/(Width|Height)\s+(\d+)\b(?:(?!endobj).){0,200}?\/(?!\1)(?:Width|Height)\s+(\d+)/gs;
// A long document is accepted on the pages that were parsed in this time.
const PAGE_PARSING_BUDGET_MS = 1_000;

/** Can take unbounded time and memory, so it must run under `runWithResourceLimits`. */
export async function findPdfDefect(content: Buffer): Promise<FileDefect | null> {
  if (isTruncated(content)) return 'truncated';
  if (hasOversizeImage(content)) return 'too_many_pixels';

  const loadingTask = getDocument({
    data: new Uint8Array(content),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    // Skips every image: decoding a scan in JavaScript takes about a second a page.
    maxImageSize: 0,
  });
  try {
    const document = await loadingTask.promise;
    if (document.numPages === 0) return 'empty';
    if (document.numPages > MAX_PDF_PAGE_COUNT) return 'too_many_pages';
    await parsePages(document);
    return null;
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return needsPassword ? 'password_protected' : 'damaged';
  } finally {
    await loadingTask.destroy();
  }
}

/**
 * PDF.js repairs a truncated file silently. A linearized or updated file has several end markers,
 * so the last one counts only if no object follows it.
 */
function isTruncated(content: Buffer): boolean {
  const endMarkerIndex = content.lastIndexOf('%%EOF');
  return endMarkerIndex < 0 || content.includes(' 0 obj', endMarkerIndex);
}

/** An image's dictionary is never compressed or encrypted, so its dimensions are plain text. */
function hasOversizeImage(content: Buffer): boolean {
  for (const [, , firstSide, secondSide] of content.toString('latin1').matchAll(DIMENSION_PAIR)) {
    if (Number(firstSide) * Number(secondSide) > MAX_EMBEDDED_IMAGE_PIXEL_COUNT) return true;
  }
  return false;
}

/** Decompresses and parses each page's content, as the reviewer's browser will. */
async function parsePages(document: PDFDocumentProxy): Promise<void> {
  const deadline = performance.now() + PAGE_PARSING_BUDGET_MS;
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    await page.getOperatorList();
    page.cleanup();
    if (performance.now() > deadline) return;
  }
}
