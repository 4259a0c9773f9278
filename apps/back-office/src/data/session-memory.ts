import type { Case } from '@voter/contract';
import { downloadSignedUrl } from './api';

type Download = ReturnType<typeof downloadSignedUrl>;

/** State that outlives a page. It holds personal data, so it never reaches storage or a URL. */
export interface SessionMemory {
  retainedValues: Map<string, unknown>;
  /** Keeps a case for its page, and downloads its files while that page renders. */
  preloadCase: (request: Case) => void;
  takePreloadedCase: (id: string) => Case | undefined;
  takePreloadedFile: (url: string) => Download | undefined;
}

export function createSessionMemory(): SessionMemory {
  const cases = new Map<string, Case>();
  const downloads = new Map<string, Download>();
  return {
    retainedValues: new Map(),
    preloadCase(request) {
      cases.set(request.id, request);
      for (const { url } of request.documents) {
        if (!downloads.has(url)) downloads.set(url, downloadSignedUrl(url));
      }
    },
    takePreloadedCase: (id) => takeEntry(cases, id),
    takePreloadedFile: (url) => takeEntry(downloads, url),
  };
}

function takeEntry<Value>(entries: Map<string, Value>, key: string): Value | undefined {
  const value = entries.get(key);
  entries.delete(key);
  return value;
}
