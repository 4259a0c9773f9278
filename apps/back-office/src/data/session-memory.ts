import type { Case } from '@voter/contract';

/** State that outlives a page. It holds personal data, so it never reaches storage or a URL. */
export interface SessionMemory {
  retainedValues: Map<string, unknown>;
  /** Cases that "Next case" returned, by id, until their page opens. */
  claimedCases: Map<string, Case>;
}

export function createSessionMemory(): SessionMemory {
  return { retainedValues: new Map(), claimedCases: new Map() };
}
