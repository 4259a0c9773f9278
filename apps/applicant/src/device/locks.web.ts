import type { RunExclusive } from './device';

export const runExclusive: RunExclusive = (name, task) => navigator.locks.request(name, task);
