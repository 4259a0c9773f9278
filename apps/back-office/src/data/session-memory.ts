import type { Case } from '@voter/contract';
import { createFilePreloader, type FilePreloader } from './file-preloader';

/** State that outlives a page. It holds personal data, so it never reaches storage or a URL. */
export interface SessionMemory {
  retainedValues: Map<string, unknown>;
  /** Cases that a claim returned, until their page takes them. */
  preloadedCases: Map<string, Case>;
  filePreloader: FilePreloader;
}

export function createSessionMemory(): SessionMemory {
  return {
    retainedValues: new Map(),
    preloadedCases: new Map(),
    filePreloader: createFilePreloader(),
  };
}
