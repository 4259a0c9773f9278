import type { SealedStore } from '../storage/sealed-store';

export interface Snapshot<Value> {
  value: Value;
  /** By the device's clock, in milliseconds. */
  receivedAt: number;
}

/** The last known answer to a query, which outlives the app. */
export type SnapshotStore<Value> = SealedStore<Partial<Snapshot<Value>>>;

export function createSnapshot<Value>(value: Value): Snapshot<Value> {
  return { value, receivedAt: Date.now() };
}

/** Keeps a tab with an outdated answer from replacing what another tab has stored since. */
export function selectNewer<Value>(
  stored: Partial<Snapshot<Value>>,
  fetched: Snapshot<Value>,
  deviceTime: number,
): Partial<Snapshot<Value>> {
  const { receivedAt = 0 } = stored;
  // A time in the future dates from before the clock was set back.
  return receivedAt > fetched.receivedAt && receivedAt <= deviceTime ? stored : fetched;
}

/** What to add to the device's clock to get the service's. */
export function getClockOffsetMs(election: Partial<Snapshot<{ serverTime: string }>>): number {
  const { value, receivedAt } = election;
  return value && receivedAt ? Date.parse(value.serverTime) - receivedAt : 0;
}
