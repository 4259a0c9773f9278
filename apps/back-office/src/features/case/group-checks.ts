import type { Check } from '@voter/contract';

export interface CheckGroup extends Omit<Check, 'otherRequest'> {
  key: string;
  otherRequests: NonNullable<Check['otherRequest']>[];
}

/** Merges the checks that differ only in the other case that they name, keeping their order. */
export function groupChecks(checks: Check[]): CheckGroup[] {
  const groups = new Map<string, CheckGroup>();
  for (const { otherRequest, ...check } of checks) {
    const key = [check.code, check.target, check.sharesAddress].join(':');
    const group = groups.get(key) ?? { ...check, key, otherRequests: [] };
    if (otherRequest) group.otherRequests.push(otherRequest);
    groups.set(key, group);
  }
  return [...groups.values()];
}
