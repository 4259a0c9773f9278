import { unwrapResult } from '@voter/client';
import type { RequestDocument } from '@voter/contract';
import { downloadSignedUrl } from './api';
import type { DocumentFile } from './document-file';

/** Null if the file could not be downloaded or decoded. */
type PreloadedFile = Promise<DocumentFile | null>;

export interface FilePreloader {
  /** Starts loading `documents`, and discards every other file that was not taken. */
  preloadFiles: (documents: RequestDocument[]) => void;
  /** The caller must dispose of the file. */
  takeFile: (mediaId: string) => PreloadedFile | undefined;
  discardFiles: () => void;
}

export function createFilePreloader(): FilePreloader {
  const files = new Map<string, PreloadedFile>();

  function takeFile(mediaId: string): PreloadedFile | undefined {
    const file = files.get(mediaId);
    files.delete(mediaId);
    return file;
  }

  function discardFilesExcept(documents: RequestDocument[]): void {
    for (const mediaId of files.keys()) {
      if (documents.some((document) => document.mediaId === mediaId)) continue;
      void takeFile(mediaId)?.then((file) => file?.dispose());
    }
  }

  function preloadFiles(documents: RequestDocument[]): void {
    discardFilesExcept(documents);
    for (const document of documents) {
      if (!files.has(document.mediaId)) files.set(document.mediaId, loadFile(document));
    }
  }

  return { preloadFiles, takeFile, discardFiles: () => discardFilesExcept([]) };
}

async function loadFile({ url, mime }: RequestDocument): PreloadedFile {
  try {
    const { bytes } = unwrapResult(await downloadSignedUrl(url));
    // Imported on demand, which keeps pdf.js out of the site's first chunk.
    const { decodeFile } = await import('./document-file');
    return await decodeFile(bytes, mime);
  } catch {
    // The document's pane loads it again, and reports the failure.
    return null;
  }
}
