// Loaded up front, so that it does not count against the first file's limits.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { FileDefect } from './file-outcome';
import { findPdfDefect } from './inspect-pdf';
import { runWithResourceLimits } from './resource-limits';

export default function inspectPdf(content: Uint8Array): Promise<FileDefect | null> {
  return runWithResourceLimits(() => findPdfDefect(Buffer.from(content)));
}
