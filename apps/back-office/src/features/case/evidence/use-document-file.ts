import { isTransient, unwrapResult } from '@voter/client';
import type { RequestDocument } from '@voter/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { callService, downloadSignedUrl } from '../../../data/api';
import { decodeFile, type DocumentFile } from '../../../data/document-file';
import { useSessionMemory } from '../../../data/staff-context';
import type { LoadState } from './use-evidence';

interface FileLoad {
  state: LoadState;
  file?: DocumentFile;
}

interface DocumentFileLoad extends FileLoad {
  retryLoad: () => void;
  /** For a file that decoded but could not be drawn. */
  reportFailure: () => void;
}

/** Loads the file once for each `mediaId`, although its signed URL changes with every response. */
export function useDocumentFile(document: RequestDocument): DocumentFileLoad {
  const { filePreloader } = useSessionMemory();
  const [load, setLoad] = useState<FileLoad>({ state: 'loading' });
  const [attempt, setAttempt] = useState(0);

  const loadFile = useEffectEvent(async (signal: AbortSignal) => {
    const { mediaId, url, mime } = document;
    const preloadedFile = await filePreloader.takeFile(mediaId);
    if (preloadedFile) return preloadedFile;

    let result = await downloadSignedUrl(url, signal);
    const mayHaveExpired = !result.ok && !signal.aborted && !isTransient(result.failure.code);
    if (mayHaveExpired) result = await downloadSignedUrl(await fetchFreshUrl(document), signal);
    return decodeFile(unwrapResult(result).bytes, mime);
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadFile(signal).then(
      (file) => {
        if (signal.aborted) {
          file.dispose();
          return;
        }
        signal.addEventListener('abort', file.dispose);
        setLoad({ state: 'ready', file });
      },
      () => {
        if (!signal.aborted) setLoad({ state: 'failed' });
      },
    );
    return () => {
      controller.abort();
      setLoad({ state: 'loading' });
    };
  }, [document.mediaId, attempt]);

  return {
    ...load,
    retryLoad: () => setAttempt(attempt + 1),
    reportFailure: () => setLoad({ state: 'failed' }),
  };
}

async function fetchFreshUrl({ requestId, mediaId, url }: RequestDocument): Promise<string> {
  const result = await callService('GET /review/requests/:id', { params: { id: requestId } });
  if (!result.ok) return url;
  const documents = [...result.value.documents, ...result.value.earlierDocuments];
  return documents.find((document) => document.mediaId === mediaId)?.url ?? url;
}
