import { Mutex } from 'async-mutex';
import type { RunExclusive } from './device';

const mutexes = new Map<string, Mutex>();

export const runExclusive: RunExclusive = (name, task) => {
  const mutex = mutexes.get(name) ?? new Mutex();
  mutexes.set(name, mutex);
  return mutex.runExclusive(task);
};
